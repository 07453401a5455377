import { wipeStudyData } from '@/repositories/wipe';
import type { Database } from '@/services/database/database';
import { protocolFiles } from '@/services/files';
import { reminders } from '@/services/reminders';
import { stopGeneration } from '@/stores/generationWork';
import { stopAllImports } from '@/stores/importWork';
import { clearPreferences } from '@/stores/preferences';

import { EMPTY_DRAFT, feedbackDraft } from './feedbackDraft';

/** Everything but the entitlement. Each step can be repeated, so after a failure the user can simply try again. */
export async function deleteAllData(db: Database): Promise<void> {
  await Promise.all([stopAllImports(), stopGeneration()]);
  await db.write(wipeStudyData);
  await protocolFiles.removeAll();
  await reminders.cancel();
  await clearPreferences();
  feedbackDraft.setState(EMPTY_DRAFT);
}
