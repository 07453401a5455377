import { describe, expect, it } from 'vitest';

import type { FeedbackReport } from '@/domain/feedback';
import { sendQueuedFeedback } from '@/jobs/feedbackQueue';
import { listFeedback, queueFeedback } from '@/repositories/feedback';
import { wipeStudyData } from '@/repositories/wipe';
import { createFeedbackClient } from '@/services/feedbackClient';
import { openTestDatabase } from '@/tests/support/database';
import { dropConnection, json, startScriptedServer, status } from '@/tests/support/scriptedServer';

const REPORT: FeedbackReport = {
  type: 'Bug',
  text: 'The chart is upside down.',
  includeDevice: false,
  device: { model: 'Test Phone' },
};

async function setUp(...reports: FeedbackReport[]) {
  const db = await openTestDatabase();
  const server = await startScriptedServer(status(204));
  const network = { online: true };
  for (const report of reports) await db.write((tx) => queueFeedback(tx, report, new Date()));
  const send = () =>
    sendQueuedFeedback({ db, client: createFeedbackClient(server), isOnline: () => network.online });
  const statuses = async () => (await listFeedback(db)).map((item) => item.status);
  return { db, server, network, send, statuses };
}

describe('the feedback queue', () => {
  it('waits while offline, and sends when the connection is back', async () => {
    const { server, network, send, statuses } = await setUp(REPORT);
    network.online = false;
    await send();
    expect([await statuses(), server.received]).toEqual([['Queued'], []]);
    network.online = true;
    await send();
    expect(await statuses()).toEqual(['Sent']);
  });

  it('sends device details only when the toggle is on', async () => {
    const { server, send } = await setUp(REPORT, { ...REPORT, includeDevice: true });
    await send();
    expect(server.received.map(({ url, body }) => [url, body])).toEqual([
      ['/feedback', { type: 'Bug', text: REPORT.text, includeDevice: false }],
      ['/feedback', { ...REPORT, includeDevice: true }],
    ]);
  });

  it.each([
    ['a 500', status(500)],
    ['a 429', status(429)],
    ['a dropped connection', dropConnection],
    ['a Wi-Fi sign-in page', json('Please sign in')],
  ])('stays Queued after %s, holds up no other report, and is sent next time', async (_, answer) => {
    const { server, send, statuses } = await setUp(REPORT, REPORT);
    server.script.push(answer);
    await send();
    expect(await statuses()).toEqual(['Queued', 'Sent']);
    await send();
    expect(await statuses()).toEqual(['Sent', 'Sent']);
  });

  it('is Failed when the server refuses it, and is not sent again', async () => {
    const { server, send, statuses } = await setUp(REPORT);
    server.script.push(status(400));
    await send();
    await send();
    expect([await statuses(), server.received.length]).toEqual([['Failed'], 1]);
  });

  it('sends once when asked twice at the same moment', async () => {
    const { server, send } = await setUp(REPORT);
    await Promise.all([send(), send()]);
    expect(server.received).toHaveLength(1);
  });

  it('sends nothing that was deleted while another report was on its way', async () => {
    const { db, server, send } = await setUp(REPORT, REPORT);
    server.script.push((...exchange) => db.write(wipeStudyData).then(() => status(204)(...exchange)));
    await send();
    expect(server.received).toHaveLength(1);
  });
});
