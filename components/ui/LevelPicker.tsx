import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STUDY_LEVELS, type StudyLevel } from '@/domain/protocol/level';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { savePreferences, usePreferences } from '@/stores/preferences';
import { space } from '@/theme';

import { AppText } from './AppText';
import { Notice } from './Notice';
import { Row } from './Row';
import { ToggleChip } from './ToggleChip';

/** Shows the stored provider level, and saves a new one as it is tapped. */
export function LevelPicker(): ReactElement {
  const chosen = usePreferences((preferences) => preferences.studyLevel);
  const save = useLocalMutation((_db, studyLevel: StudyLevel) => savePreferences({ studyLevel }));
  return (
    <View style={styles.picker}>
      <View>
        <AppText kind="strong">Your provider level</AppText>
        <AppText kind="detail" ink="quiet">
          You are asked only about what your level may do. It stays on this device.
        </AppText>
      </View>
      <Row wrap role="radiogroup" aria-label="Your provider level">
        {STUDY_LEVELS.map((level) => (
          <ToggleChip
            key={level}
            role="radio"
            label={level}
            selected={level === chosen}
            onPress={() => save.mutate(level)}
          />
        ))}
      </Row>
      <Notice tone="bad" message={save.error && 'Your level could not be saved. Tap it again.'} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.md } });
