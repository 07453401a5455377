import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Row } from '@/components/ui/Row';
import { SampleWarning } from '@/components/ui/SampleWarning';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { queryKeys } from '@/constants/queryKeys';
import { describePages } from '@/domain/library/pageRanges';
import { layOutForReading } from '@/domain/library/readingView';
import { counted } from '@/domain/plural';
import type { Section } from '@/domain/protocol/model';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { listScannedPages } from '@/repositories/pages';
import { listSectionPassages } from '@/repositories/passages';
import { getProtocol } from '@/repositories/protocols';
import { countQuestionsBySection } from '@/repositories/questions';
import { getSection } from '@/repositories/sections';
import { writeMoreQuestions } from '@/stores/generationWork';
import { useStudyLevel } from '@/stores/preferences';
import { space } from '@/theme';

import { EditSectionCard } from './EditSectionCard';
import { PageButton } from './PageButton';
import { ReadingPagePanel } from './ReadingPagePanel';
import { useMoreQuestions } from './useMoreQuestions';

/** Leaves the lines above a sought one in view. */
const SCROLL_MARGIN = 140;

function SectionActions({ section, questions }: { section: Section; questions: number }): ReactElement {
  const { protocolId, id } = section;
  const more = useMoreQuestions(() => writeMoreQuestions(protocolId, [id]));
  const quiz = useStartQuiz();
  return (
    <>
      <Notice {...more.notice} />
      <Notice tone="bad" message={quiz.error?.message} />
      <Row wrap>
        <ActionButton
          size="foot"
          look={questions > 0 ? 'outlined' : 'filled'}
          label={questions > 0 ? 'More questions' : 'Write questions'}
          busy={more.busy}
          onPress={more.start}
          style={styles.action}
        />
        {questions > 0 && (
          <ActionButton
            size="foot"
            label="Practice"
            busy={quiz.isPending}
            onPress={() => quiz.mutate({ kind: 'practice', protocolId, sectionIds: [id] })}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

export function SectionScreen({ id, sought }: { id: string; sought?: number }): ReactElement {
  const level = useStudyLevel();
  const [editing, setEditing] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => scroll.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN), animated: false }),
    [],
  );
  const text = useLocalQuery(queryKeys.sectionText(id), async (db) =>
    layOutForReading(await listSectionPassages(db, id)),
  );
  const overview = useLocalQuery(queryKeys.sectionOverview(id, level), async (db) => {
    const section = await getSection(db, id);
    const protocol = section && (await getProtocol(db, section.protocolId));
    if (!section || !protocol) return null;
    const questions = (await countQuestionsBySection(db, protocol.id, level))[id] ?? 0;
    return { section, protocol, questions, scanned: await listScannedPages(db, protocol.id) };
  });
  if (!overview.data) return <PendingScreen title="Section" query={overview} />;
  if (text.error) return <PendingScreen title="Section" query={text} />;

  const { section, protocol, questions, scanned } = overview.data;
  const pages = describePages(section.startPage, section.endPage);
  return (
    <ScreenFrame
      title={section.title}
      subtitle={[section.category, pages, counted(questions, 'question')].join(' · ')}
      trailing={<IconButton icon={Pencil} label="Edit section" onPress={() => setEditing(true)} />}
      scrollRef={scroll}
      foot={
        !section.excluded &&
        !protocol.replacesId && <SectionActions section={section} questions={questions} />
      }
    >
      <SampleWarning isSample={protocol.isSample} />
      <Notice tone="neutral" message={section.excluded ? 'This section is left out of study.' : null} />
      {!text.data && <LoadingRows />}
      {text.data?.length === 0 && (
        <Notice tone="caution" message="No text could be read in this section. It may be a picture.">
          <PageButton protocolId={protocol.id} page={section.startPage} />
        </Notice>
      )}
      {text.data?.map((page) => (
        <ReadingPagePanel
          key={page.page}
          {...page}
          protocolId={protocol.id}
          isScanned={scanned.includes(page.page)}
          sought={sought}
          onFound={scrollTo}
        />
      ))}
      {editing && <EditSectionCard section={section} onClose={() => setEditing(false)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.md } });
