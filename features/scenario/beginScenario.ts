import { scenarioAllowance } from '@/domain/allowances';
import type { Stop } from '@/domain/generation/outcome';
import { localDateOf } from '@/domain/study/localDate';
import { chooseScenario } from '@/jobs/generationScenarios';
import { startScenarioRun } from '@/repositories/scenarios';
import { generationDeps } from '@/stores/generationWork';
import { savePreferences, usePreferences } from '@/stores/preferences';

export type Beginning = { runId: string } | { stop: Stop };

/** The free scenario is used up only when there is one to show, so a failed or abandoned search costs nothing. */
export async function beginScenario(
  protocolId: string,
  sectionIds: string[] | undefined,
  signal: AbortSignal,
): Promise<Beginning> {
  const deps = generationDeps();
  const lastFreeDate = () => usePreferences.getState().lastFreeScenarioDate;
  const allowance = () => scenarioAllowance(deps.unlocked(), lastFreeDate(), localDateOf(deps.clock.now()));
  if (allowance() === 'used') return { stop: 'limit' };

  const scenario = await chooseScenario(deps, protocolId, { sectionIds, signal });
  if (signal.aborted) return { stop: 'cancelled' };
  if (typeof scenario === 'string') return { stop: scenario };
  // Asked again, since another start may have taken it during the search.
  if (allowance() === 'used') return { stop: 'limit' };

  const now = deps.clock.now();
  const isFree = allowance() === 'available';
  const before = lastFreeDate();
  if (isFree) await savePreferences({ lastFreeScenarioDate: localDateOf(now) });
  try {
    return { runId: await deps.db.write((tx) => startScenarioRun(tx, scenario.id, isFree, now)) };
  } catch (error) {
    if (isFree) await savePreferences({ lastFreeScenarioDate: before });
    throw error;
  }
}
