import { type ScenarioAllowance, scenarioAllowance } from '@/domain/allowances';
import { useUnlocked } from '@/stores/entitlement';
import { usePreferences } from '@/stores/preferences';

import { useToday } from './useToday';

const LABELS: Record<ScenarioAllowance, string> = {
  unlimited: 'Unlimited',
  available: '1 left today',
  used: 'Used',
};

export function useScenarioAllowance(): { state: ScenarioAllowance; label: string } {
  const lastFreeDate = usePreferences((preferences) => preferences.lastFreeScenarioDate);
  const state = scenarioAllowance(useUnlocked(), lastFreeDate, useToday());
  return { state, label: LABELS[state] };
}
