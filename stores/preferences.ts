import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { storageKeys } from '@/constants/storageKeys';
import { preferencesSchema, type Preferences } from '@/domain/preferences';
import type { StudyLevel } from '@/domain/protocol/level';

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

export function useStudyLevel(): StudyLevel {
  return usePreferences((preferences) => preferences.studyLevel ?? 'Everything');
}

export async function loadPreferences(): Promise<void> {
  const stored = await AsyncStorage.getItem(storageKeys.preferences);
  usePreferences.setState(preferencesSchema.parse(JSON.parse(stored ?? '{}')));
}

/** Shows at once, and is taken back if it cannot be stored. */
export async function savePreferences(patch: Partial<Preferences>): Promise<void> {
  const before = usePreferences.getState();
  const after = preferencesSchema.parse({ ...before, ...patch });
  usePreferences.setState(after);
  try {
    await AsyncStorage.setItem(storageKeys.preferences, JSON.stringify(after));
  } catch (error) {
    usePreferences.setState(before);
    throw error;
  }
}

export async function clearPreferences(): Promise<void> {
  await AsyncStorage.removeItem(storageKeys.preferences);
  await loadPreferences();
}
