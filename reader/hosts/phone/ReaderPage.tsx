'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useState } from 'react';
import { createReader } from '@/reader/core/createReader';
import type { BridgeActions } from './bridge';
import { embeddedHost } from './embeddedHost';
import { serveBridge } from './serveBridge';

/** Runs inside a hidden web view, because Hermes has neither WebAssembly nor workers. */
export default function ReaderPage(props: BridgeActions & { dom?: DOMProps }): null {
  // Expo sends the props again at every render of the app. The page must announce itself only once.
  const [actions] = useState(props);
  useEffect(() => void serveBridge(actions, createReader(embeddedHost())), [actions]);
  return null;
}
