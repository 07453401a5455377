import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { AnswerVerdict } from '@/components/ui/AnswerVerdict';
import { AppText } from '@/components/ui/AppText';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { FillBar } from '@/components/ui/FillBar';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { SampleWarning } from '@/components/ui/SampleWarning';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { WriterNote } from '@/components/ui/WriterNote';
import type { Stage } from '@/domain/generation/contract';
import type { Protocol } from '@/domain/protocol/model';
import { seededRandom, shuffled } from '@/domain/random';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { answerStage, type ScenarioRun } from '@/repositories/scenarios';
import { usePreferences } from '@/stores/preferences';
import { frame, space } from '@/theme';

import { StageFeedback } from './StageFeedback';

interface StageViewProps {
  run: ScenarioRun;
  protocol: Protocol;
  stage: Stage;
  index: number;
  onNext: () => void;
}

function Briefing({ icon, title, children }: { icon: LucideIcon; title: string; children: ReactNode }) {
  return (
    <View style={styles.briefing}>
      <Row>
        <IconTile icon={icon} size={28} />
        <AppText kind="strong" style={styles.label}>
          {title}
        </AppText>
      </Row>
      {children}
    </View>
  );
}

export function StageView({ run, protocol, stage, index, onNext }: StageViewProps): ReactElement {
  const { title, dispatch, stages, writer } = run.scenario;
  const scroll = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const dailyGoal = usePreferences((preferences) => preferences.dailyGoal);
  const answer = useLocalMutation((db, chosenIndex: number) =>
    db.write((tx) =>
      answerStage(tx, { runId: run.id, stageIndex: index, chosenIndex, dailyGoal, now: new Date() }),
    ),
  );
  const chosenIndex = run.choices[index] ?? null;
  const answered = chosenIndex !== null;
  const place = `Stage ${index + 1} of ${stages.length}`;
  const findings = new Set(stages.slice(0, index + 1).map(({ vitals }) => vitals));

  return (
    <ScreenFrame
      title={title}
      subtitle={protocol.name}
      scrollRef={scroll}
      pinned={
        <View style={styles.bar}>
          <FillBar fraction={run.choices.length / stages.length} label={place} height={4} />
        </View>
      }
      foot={
        // Always there, or the second tap of a double tap on Next would answer the next stage.
        <ActionButton
          size="foot"
          label={!answered ? 'Choose an action' : index + 1 < stages.length ? 'Next stage' : 'See debrief'}
          look={answered ? 'filled' : 'soft'}
          disabled={!answered}
          onPress={onNext}
        />
      }
    >
      <SampleWarning isSample={protocol.isSample} />
      <Panel>
        <Briefing icon={RadioTower} title="Dispatch">
          <AppText>{dispatch}</AppText>
        </Briefing>
        <Briefing icon={Activity} title="Vitals and history">
          {[...findings].map((vitals) => (
            <AppText key={vitals} ink={vitals === stage.vitals ? 'text' : 'quiet'}>
              {vitals}
            </AppText>
          ))}
        </Briefing>
      </Panel>
      <Panel>
        <AppText kind="eyebrow" ink="brandText">
          {place}
        </AppText>
        <AppText kind="stem" role="heading" aria-level={2}>
          {stage.prompt}
        </AppText>
        <ChoiceList
          choices={stage.choices}
          order={shuffled([...stage.choices.keys()], seededRandom(`${run.id}:${index}`))}
          correctIndex={stage.bestIndex}
          chosenIndex={chosenIndex}
          disabled={answer.isPending}
          onChoose={answer.mutate}
        />
        <Notice tone="bad" message={answer.error && 'Your answer could not be saved. Choose it again.'} />
      </Panel>
      {answered && (
        <Panel onLayout={() => scroll.current?.scrollToEnd({ animated })}>
          <AnswerVerdict
            correct={chosenIndex === stage.bestIndex}
            rightAnswer={stage.choices[stage.bestIndex] ?? ''}
          />
          <StageFeedback stage={stage} protocolId={protocol.id} />
          <WriterNote writer={writer} />
        </Panel>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: frame.margin, paddingTop: space.md },
  briefing: { gap: space.xs },
  label: { flexShrink: 1 },
});
