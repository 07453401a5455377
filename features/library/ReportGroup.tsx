import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Hairline } from '@/components/ui/Hairline';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { describePages } from '@/domain/library/pageRanges';
import type { Tone } from '@/theme';

import { openPage } from './links';

export interface ReportLine {
  firstPage: number;
  lastPage: number;
  detail?: string;
}

interface ReportGroupProps {
  protocolId: string;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  meaning: string;
  lines: ReportLine[];
  children?: ReactNode;
}

const ROWS_AT_FIRST = 3;
const CHIPS_AT_FIRST = 12;
const SHOWN_PER_TAP = 25;

/** One kind of remark in the import report. Each line opens its page. */
export function ReportGroup(props: ReportGroupProps): ReactElement | null {
  const { protocolId, icon, tone, title, meaning, lines, children } = props;
  const [taps, setTaps] = useState(0);
  if (lines.length === 0) return null;
  const isBrief = lines.every((line) => !line.detail);
  const shown = (isBrief ? CHIPS_AT_FIRST : ROWS_AT_FIRST) + taps * SHOWN_PER_TAP;
  const linkOf = ({ firstPage, lastPage }: ReportLine) => ({
    label: describePages(firstPage, lastPage),
    onPress: () => openPage(protocolId, firstPage),
  });
  const chip = (line: ReportLine): ReactElement => (
    <ActionButton key={line.firstPage} look="soft" size="compact" {...linkOf(line)} />
  );
  const row = (line: ReportLine, index: number): ReactElement => {
    const { label, onPress } = linkOf(line);
    return <ListRow bare key={index} title={label} detail={line.detail} onPress={onPress} />;
  };
  return (
    <Panel role="group" aria-label={title}>
      <ListRow bare icon={icon} tone={tone} title={title} detail={meaning} />
      <Hairline />
      {isBrief ? <Row wrap>{lines.slice(0, shown).map(chip)}</Row> : lines.slice(0, shown).map(row)}
      {lines.length > shown && (
        <ActionButton
          look="soft"
          label={`Show more (${lines.length - shown})`}
          onPress={() => setTaps(taps + 1)}
        />
      )}
      {children}
    </Panel>
  );
}
