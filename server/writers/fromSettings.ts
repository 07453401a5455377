import type { Settings } from '@/server/settings';

import { builtInWriter } from './builtIn';
import { connectModel } from './model/chatModel';
import { createModelWriter } from './model/modelWriter';
import type { Writer } from './writer';

/** The built-in writer serves only when no model is set, never in place of one that fails. */
export function writerFromSettings({ model }: Pick<Settings, 'model'>): Writer {
  return model ? createModelWriter(connectModel(model), { concurrency: model.concurrency }) : builtInWriter;
}
