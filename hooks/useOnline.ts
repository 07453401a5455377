import { useEffect, useState } from 'react';

import { isOnline, onOnlineChange } from '@/services/network';

export function useOnline(): boolean {
  const [online, setOnline] = useState<boolean | null>(null);
  useEffect(() => {
    // A change that arrives before this first reading is the newer of the two.
    void isOnline().then((reading) => setOnline((changed) => changed ?? reading));
    return onOnlineChange(setOnline);
  }, []);
  return online ?? true;
}
