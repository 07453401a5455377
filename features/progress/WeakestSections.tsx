import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Hairline } from '@/components/ui/Hairline';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { ENOUGH_ANSWERS, RECENT_ANSWERS, WEAK_BELOW_PERCENT } from '@/domain/study/weakness';
import type { Standing } from '@/repositories/standings';
import { frame, space } from '@/theme';

import { ReportPanel } from './ReportPanel';
import { StandingPills } from './StandingPills';

interface WeakestSectionsProps {
  weakest: Standing[];
  namesProtocols: boolean;
  onPractice: (standing: Standing) => void;
}

export function WeakestSections({ weakest, namesProtocols, onPractice }: WeakestSectionsProps): ReactElement {
  return (
    <ReportPanel
      title="Weakest sections"
      detail={`Weak is below ${WEAK_BELOW_PERCENT}% over the last ${RECENT_ANSWERS} answers`}
    >
      {weakest.length === 0 && (
        <AppText ink="secondary">
          {`None so far. A section is judged once it has ${ENOUGH_ANSWERS} answers.`}
        </AppText>
      )}
      {weakest.map((standing) => (
        <View key={standing.sectionId} style={styles.entry}>
          <Hairline />
          <Row wrap>
            <Tappable style={styles.words} onPress={() => router.navigate(`/progress/${standing.sectionId}`)}>
              <AppText kind="strong">{standing.title}</AppText>
              {namesProtocols && (
                <AppText kind="detail" ink="quiet">
                  {standing.protocolName}
                </AppText>
              )}
              <StandingPills standing={standing} />
            </Tappable>
            <ActionButton
              label="Practice"
              spokenLabel={`Practice ${standing.title}`}
              look="outlined"
              size="compact"
              onPress={() => onPractice(standing)}
            />
          </Row>
        </View>
      ))}
    </ReportPanel>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.md },
  words: { flexGrow: 1, flexBasis: 130, flexShrink: 1, minHeight: frame.touch, gap: space.xs },
});
