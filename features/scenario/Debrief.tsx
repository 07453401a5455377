import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FillBar } from '@/components/ui/FillBar';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { SampleWarning } from '@/components/ui/SampleWarning';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { counted } from '@/domain/plural';
import type { Protocol } from '@/domain/protocol/model';
import { goBack } from '@/hooks/goBack';
import type { ScenarioRun } from '@/repositories/scenarios';

import { StageFeedback } from './StageFeedback';

export function Debrief({ run, protocol }: { run: ScenarioRun; protocol: Protocol }): ReactElement {
  const { title, dispatch, stages } = run.scenario;
  const wasBest = stages.map((stage, index) => run.choices[index] === stage.bestIndex);
  return (
    <ScreenFrame
      title="Debrief"
      subtitle={title}
      foot={<ActionButton size="foot" label="Done" onPress={goBack} />}
    >
      <SampleWarning isSample={protocol.isSample} />
      <Panel>
        <AppText kind="display" role="heading" aria-level={2}>{`Score: ${run.score}%`}</AppText>
        <FillBar fraction={run.score / 100} label="Score" />
        <AppText kind="strong">
          {`Best choice at ${wasBest.filter(Boolean).length} of ${counted(stages.length, 'stage')}`}
        </AppText>
        <AppText ink="secondary">{dispatch}</AppText>
      </Panel>
      {stages.map((stage, index) => (
        <Panel key={index}>
          <ListRow
            bare
            icon={wasBest[index] ? Check : X}
            tone={wasBest[index] ? 'good' : 'bad'}
            title={`Stage ${index + 1}: ${wasBest[index] ? 'correct' : 'incorrect'}`}
            detail={stage.vitals}
          />
          <AppText kind="strong">{stage.prompt}</AppText>
          {!wasBest[index] && (
            <AppText ink="bad">{`You chose: ${stage.choices[run.choices[index] ?? 0]}`}</AppText>
          )}
          <AppText kind="strong" ink="good">{`Best choice: ${stage.choices[stage.bestIndex]}`}</AppText>
          <StageFeedback stage={stage} protocolId={protocol.id} />
        </Panel>
      ))}
    </ScreenFrame>
  );
}
