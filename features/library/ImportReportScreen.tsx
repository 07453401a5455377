import BookDashed from 'lucide-react-native/icons/book-dashed';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import ListTree from 'lucide-react-native/icons/list-tree';
import Scale from 'lucide-react-native/icons/scale';
import ScanText from 'lucide-react-native/icons/scan-text';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { FigureTile } from '@/components/ui/FigureTile';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { queryKeys } from '@/constants/queryKeys';
import { pageRanges, pagesOutside } from '@/domain/library/pageRanges';
import type { Finding } from '@/domain/reading/assembled';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listSkippedChunks } from '@/repositories/generation';
import { listScannedPages } from '@/repositories/pages';
import { getProtocol } from '@/repositories/protocols';
import { listFindings } from '@/repositories/reading';
import { listSections } from '@/repositories/sections';
import { retrySkippedChunks } from '@/stores/generationWork';

import { ReportGroup, type ReportLine } from './ReportGroup';
import { useMoreQuestions } from './useMoreQuestions';

const rangeLines = (pages: number[]): ReportLine[] =>
  pageRanges(pages).map(([firstPage, lastPage]) => ({ firstPage, lastPage }));

export function ImportReportScreen({ id }: { id: string }): ReactElement {
  const retry = useMoreQuestions(() => retrySkippedChunks(id));
  const query = useLocalQuery(queryKeys.importReport(id), async (db) => ({
    protocol: await getProtocol(db, id),
    sections: await listSections(db, id),
    scanned: await listScannedPages(db, id),
    findings: await listFindings(db, id),
    skipped: await listSkippedChunks(db, id),
  }));
  if (!query.data?.protocol) return <PendingScreen title="Import report" query={query} />;

  const { protocol, sections, scanned, findings, skipped } = query.data;
  const linesOf = (kind: Finding['kind']): ReportLine[] =>
    findings
      .filter((finding) => finding.kind === kind)
      .map(({ page, detail }) => ({ firstPage: page, lastPage: page, detail }));
  const isClean = sections.length > 0 && findings.length + skipped.length === 0;
  return (
    <ScreenFrame title="Import report" subtitle={protocol.name}>
      <Row wrap>
        <FigureTile icon={FileText} value={protocol.pageCount} label="Pages" />
        <FigureTile icon={ScanText} value={scanned.length} label="Scanned" tone="note" />
        <FigureTile icon={ListTree} value={sections.length} label="Sections" tone="good" />
      </Row>
      <Notice {...retry.notice} />
      {isClean && <Notice tone="good" message="Every page was read, and nothing was skipped." />}
      <ReportGroup
        protocolId={id}
        icon={SkipForward}
        tone="caution"
        title="Skipped while writing questions"
        meaning="The server failed twice on these."
        lines={skipped.map((chunk) => ({ ...chunk, detail: `${chunk.sectionTitle}: ${chunk.reason}` }))}
      >
        <ActionButton label="Retry" busy={retry.busy} onPress={retry.start} />
      </ReportGroup>
      <ReportGroup
        protocolId={id}
        icon={Scale}
        tone="bad"
        title="The document contradicts itself"
        meaning="These are never asked. Check them with your agency."
        lines={linesOf('contradiction')}
      />
      <ReportGroup
        protocolId={id}
        icon={FileX}
        tone="bad"
        title="Could not be read"
        meaning="Study these from the PDF."
        lines={linesOf('unreadable')}
      />
      <ReportGroup
        protocolId={id}
        icon={CircleHelp}
        tone="caution"
        title="Read with doubts"
        meaning="No question depends on what is in doubt."
        lines={linesOf('uncertain')}
      />
      <ReportGroup
        protocolId={id}
        icon={ScanText}
        tone="note"
        title="Scanned by OCR"
        meaning="These had no usable text, so they were read as pictures."
        lines={rangeLines(scanned)}
      />
      <ReportGroup
        protocolId={id}
        icon={BookDashed}
        tone="neutral"
        title="Not study material"
        meaning="Taken for covers, contents, revision logs or blank pages."
        lines={sections.length > 0 ? rangeLines(pagesOutside(sections, protocol.pageCount)) : []}
      />
    </ScreenFrame>
  );
}
