import { useEffect, useState } from 'react';

import { isOnline, onOnlineChange } from '@/services/network';

export function useOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(() => {
    void isOnline().then(setOnline);
    return onOnlineChange(setOnline);
  }, []);
  return online;
}
