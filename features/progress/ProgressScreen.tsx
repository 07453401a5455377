import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flame from 'lucide-react-native/icons/flame';
import Play from 'lucide-react-native/icons/play';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { CoverageBar } from '@/components/ui/CoverageBar';
import { FigureTile } from '@/components/ui/FigureTile';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Rise } from '@/components/ui/Rise';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { queryKeys } from '@/constants/queryKeys';
import { counted } from '@/domain/plural';
import { percentOf } from '@/domain/study/weakness';
import { openStudy } from '@/features/library/links';
import { goHome } from '@/hooks/goBack';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { useToday } from '@/hooks/useToday';
import { getProgressOverview } from '@/repositories/overviews';
import { questionCountOf } from '@/repositories/progress';
import type { Standing } from '@/repositories/standings';
import { useStudyLevel } from '@/stores/preferences';
import { frame } from '@/theme';

import { CategoryAccuracy } from './CategoryAccuracy';
import { DueThisWeek } from './DueThisWeek';
import { MonthChart } from './MonthChart';
import { ReportPanel } from './ReportPanel';
import { ALL_PROTOCOLS, ScopePicker } from './ScopePicker';
import { SectionStandings } from './SectionStandings';
import { StreakCalendar } from './StreakCalendar';
import { WeakestSections } from './WeakestSections';

export function ProgressScreen({ firstProtocolId }: { firstProtocolId: string | null }): ReactElement {
  const [today, level] = [useToday(), useStudyLevel()];
  const [protocolId, setProtocolId] = useState(firstProtocolId);
  const scope = { protocolId, level };
  const query = useLocalQuery(
    queryKeys.progress(scope, today),
    (db) => getProgressOverview(db, scope, today),
    {
      keepPrevious: true,
    },
  );
  const start = useStartQuiz();
  if (!query.data) return <PendingScreen title="Progress" query={query} />;

  const { protocols, hasAnswers, status, totals, categories, weakest, days, dueThisWeek } = query.data;
  const several = protocols.length > 1;
  const named = several ? protocols.find(({ id }) => id === protocolId) : protocols[0];
  const namesProtocols = several && !protocolId;
  const questions = questionCountOf(totals);
  const bare = totals.sections - totals.sectionsWithQuestions;
  const begin = (): void =>
    protocolId ? openStudy('/quiz/setup', protocolId, []) : start.mutate({ kind: 'today' });
  // Scenarios alone can make a section weak. Quiz Setup then offers to write its first questions.
  const practise = (standing: Standing): void =>
    questionCountOf(standing) > 0
      ? start.mutate({ kind: 'practice', protocolId: standing.protocolId, sectionIds: [standing.sectionId] })
      : openStudy('/quiz/setup', standing.protocolId, [standing.sectionId]);

  return (
    <ScreenFrame
      title="Progress"
      subtitle={`${named?.name ?? ALL_PROTOCOLS}${level === 'Everything' ? '' : ` · ${level}`}`}
      trailing={
        several && <ScopePicker protocols={protocols} protocolId={protocolId} onChange={setProtocolId} />
      }
      foot={start.error && <Notice tone="bad" message={start.error.message} />}
    >
      {!hasAnswers ? (
        <BlankSlate
          icon={ChartColumn}
          title="Answer questions to see progress."
          message="Your weak areas, what you know and what is due will show here."
        >
          {questions > 0 ? (
            <ActionButton label="Start a quiz" icon={Play} busy={start.isPending} onPress={begin} />
          ) : (
            <ActionButton label="Go to Home" look="outlined" onPress={goHome} />
          )}
        </BlankSlate>
      ) : (
        <>
          <Rise>
            <Row wrap gap={frame.cardGap}>
              <FigureTile
                icon={Target}
                value={totals.answered > 0 ? `${percentOf(totals)}%` : '–'}
                label={`Accuracy · ${totals.correct} of ${totals.answered}`}
              />
              <FigureTile
                icon={Flame}
                tone="caution"
                value={counted(status.streakDays, 'day')}
                label={`Streak · best ${status.bestDays}`}
              />
            </Row>
          </Rise>
          {totals.sections > 0 && (
            <Rise order={1}>
              <WeakestSections weakest={weakest} namesProtocols={namesProtocols} onPractice={practise} />
            </Rise>
          )}
          {questions > 0 && (
            <Rise order={2}>
              <ReportPanel
                title="What you know"
                detail={`${counted(questions, 'question')} from ${totals.sectionsWithQuestions} of ${counted(totals.sections, 'section')}`}
              >
                <CoverageBar coverage={totals} />
                <AppText kind="detail" ink="quiet">
                  Known means right on separate days, and likely to last a week.
                  {bare > 0 && ` No questions cover the other ${counted(bare, 'section')} yet.`}
                </AppText>
              </ReportPanel>
            </Rise>
          )}
          <MonthChart days={days} />
          {categories.length > 0 && <CategoryAccuracy categories={categories} />}
          {questions > 0 && <DueThisWeek dueThisWeek={dueThisWeek} />}
          <StreakCalendar status={status} today={today} />
          {categories.length > 0 && (
            <SectionStandings
              key={protocolId}
              scope={scope}
              categories={categories}
              namesProtocols={namesProtocols}
            />
          )}
        </>
      )}
    </ScreenFrame>
  );
}
