import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { MissedAnswer } from '@/components/MissedAnswer';
import { QuestionActions } from '@/components/QuestionActions';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CoverageBar } from '@/components/ui/CoverageBar';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Row } from '@/components/ui/Row';
import { SampleWarning } from '@/components/ui/SampleWarning';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SourceLink } from '@/components/ui/SourceLink';
import { StatePill } from '@/components/ui/StatePill';
import { queryKeys } from '@/constants/queryKeys';
import { counted } from '@/domain/plural';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { listMissedFacts, type MissedFact } from '@/repositories/missedFacts';
import { questionCountOf } from '@/repositories/progress';
import { getProtocol } from '@/repositories/protocols';
import { listQuestions } from '@/repositories/questions';
import { listStandingsOf } from '@/repositories/standings';
import { useStudyLevel } from '@/stores/preferences';

import { RecentAnswers } from './RecentAnswers';
import { ReportPanel } from './ReportPanel';

export function SectionProgressScreen({ sectionId }: { sectionId: string }): ReactElement {
  const level = useStudyLevel();
  const start = useStartQuiz();
  const query = useLocalQuery(queryKeys.sectionProgress(sectionId, level), async (db) => {
    const [standing] = await listStandingsOf(db, level, [sectionId]);
    const protocol = standing && (await getProtocol(db, standing.protocolId));
    if (!protocol) return null;
    const stored = await listQuestions(db, protocol.id, { sectionIds: [sectionId] });
    const flagged = stored.filter((question) => question.flagged && !question.retired);
    return { standing, protocol, flagged, missed: await listMissedFacts(db, sectionId, level) };
  });
  if (!query.data) return <PendingScreen title="Section progress" query={query} />;

  const { standing, protocol, missed, flagged } = query.data;
  const questions = questionCountOf(standing);
  const openSection = (): void => router.navigate(`/section/${sectionId}`);
  return (
    <ScreenFrame
      title={standing.title}
      subtitle={`${standing.category} · ${protocol.name}`}
      trailing={<IconButton icon={BookOpen} label="Read this section" onPress={openSection} />}
      foot={
        <>
          <Notice tone="bad" message={start.error?.message} />
          {questions > 0 ? (
            <ActionButton
              size="foot"
              label="Practice"
              icon={Play}
              busy={start.isPending}
              onPress={() =>
                start.mutate({ kind: 'practice', protocolId: protocol.id, sectionIds: [sectionId] })
              }
            />
          ) : (
            <ActionButton size="foot" label="Open it to write questions" onPress={openSection} />
          )}
        </>
      }
    >
      <RecentAnswers standing={standing} />
      {questions > 0 && (
        <ReportPanel title="What you know" detail={counted(questions, 'question')}>
          <CoverageBar coverage={standing} />
        </ReportPanel>
      )}
      <GroupTitle title="Facts you have missed" trailing={<SampleWarning isSample={protocol.isSample} />} />
      {missed.length === 0 && <AppText ink="secondary">None so far.</AppText>}
      {missed.map((fact) => (
        <MissedFactPanel key={fact.key} fact={fact} protocolId={protocol.id} />
      ))}
      {flagged.length > 0 && <GroupTitle title="Questions you flagged" />}
      {flagged.map((question) => (
        <Panel key={question.id}>
          <AppText kind="strong">{question.stem}</AppText>
          <QuestionActions question={question} />
        </Panel>
      ))}
    </ScreenFrame>
  );
}

function MissedFactPanel({ fact, protocolId }: { fact: MissedFact; protocolId: string }): ReactElement {
  const { misses, attempts, rightLastTime, questionId, sourcePage, sourceQuote } = fact;
  return (
    <Panel>
      <Row wrap>
        <StatePill
          tone={rightLastTime ? 'neutral' : 'bad'}
          label={`Missed ${misses} of ${counted(attempts, 'time')}`}
        />
        {rightLastTime && <StatePill tone="good" label="Right last time" />}
      </Row>
      <MissedAnswer stem={fact.stem} given={fact.given} right={fact.right} />
      <Row>
        <SourceLink
          protocolId={protocolId}
          page={sourcePage}
          {...(questionId ? { questionId } : { quote: sourceQuote })}
        />
      </Row>
    </Panel>
  );
}
