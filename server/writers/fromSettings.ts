import type { Settings } from '@/server/settings';

import { builtInWriter } from './builtIn';
import type { Writer } from './writer';

export function writerFromSettings(_settings: Pick<Settings, 'model'>): Writer {
  return builtInWriter;
}
