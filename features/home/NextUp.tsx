import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { REASON_LOOKS } from '@/components/reasonLooks';
import { Hairline } from '@/components/ui/Hairline';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { StatePill } from '@/components/ui/StatePill';
import { counted } from '@/domain/plural';
import { useScenarioAllowance } from '@/hooks/useScenarioAllowance';
import type { TodayOverview } from '@/repositories/overviews';
import { usePreferences } from '@/stores/preferences';
import { space } from '@/theme';

interface NextUpProps {
  overview: TodayOverview;
  /** The protocol that a scenario would come from. */
  protocolId: string | undefined;
  onStartToday: () => void;
}

export function NextUp({
  overview: { reasons, unfinished, answered },
  protocolId,
  onStartToday,
}: NextUpProps): ReactElement {
  const allowance = useScenarioAllowance();
  const leftOfGoal = usePreferences((preferences) => preferences.dailyGoal) - answered;
  const finishesGoal = answered > 0 && leftOfGoal > 0 && reasons.length >= leftOfGoal;
  return (
    <Panel style={styles.panel}>
      {unfinished && (
        <>
          <ListRow
            bare
            icon={CirclePause}
            tone="caution"
            title="Unfinished quiz"
            detail={`${unfinished.answered} of ${unfinished.total} answered`}
            onPress={() => router.navigate(`/quiz/${unfinished.id}`)}
          />
          <Hairline />
        </>
      )}
      {reasons.length > 0 && (
        <>
          <ListRow
            bare
            icon={ListChecks}
            title={`${unfinished ? 'A fresh quiz' : 'Up next'}: ${counted(reasons.length, 'question')}`}
            detail={finishesGoal ? 'Enough to reach your goal' : undefined}
            onPress={onStartToday}
          >
            <Row wrap gap={6} style={styles.pills}>
              {[...new Set(reasons)].map((reason) => (
                <StatePill
                  key={reason}
                  tone={REASON_LOOKS[reason].tone}
                  label={`${reasons.filter((each) => each === reason).length} ${REASON_LOOKS[reason].counted}`}
                />
              ))}
            </Row>
          </ListRow>
          <Hairline />
        </>
      )}
      <ListRow
        bare
        icon={Ambulance}
        title={allowance.state === 'unlimited' ? 'Scenarios' : 'Free scenario'}
        detail={allowance.label}
        onPress={protocolId ? () => router.navigate(`/scenario/start?protocolId=${protocolId}`) : undefined}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: space.lg }, pills: { marginTop: 2 } });
