import { QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';

import { createLocalQueryClient } from '@/providers/queryClient';
import { connectDatabase } from '@/services/database/database';
import { openNodeDriver } from '@/services/database/nodeDriver';

test('a write that lands during a first read still reaches the screen', async () => {
  const db = await connectDatabase(openNodeDriver());
  await db.write((tx) => tx.script('CREATE TABLE a (n)'));
  const observer = new QueryObserver(createLocalQueryClient(db), {
    queryKey: ['rows'],
    async queryFn() {
      const rows = await db.all('SELECT n FROM a');
      await new Promise((later) => setTimeout(later, 20));
      return rows;
    },
  });
  const stop = observer.subscribe(() => undefined);
  await db.write((tx) => tx.insert('a', [{ n: 1 }]));
  await vi.waitFor(() => expect(observer.getCurrentResult().data).toEqual([{ n: 1 }]), 20_000);
  stop();
});
