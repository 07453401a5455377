import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Hairline } from '@/components/ui/Hairline';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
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

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 25;

/** One kind of remark in the import report. Each line opens its page. */
export function ReportGroup(props: ReportGroupProps): ReactElement | null {
  const { protocolId, icon, tone, title, meaning, lines, children } = props;
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (lines.length === 0) return null;
  return (
    <Panel role="group" aria-label={title}>
      <ListRow bare icon={icon} tone={tone} title={title} detail={meaning} />
      <Hairline />
      {lines.slice(0, shown).map(({ firstPage, lastPage, detail }, index) => (
        <ListRow
          bare
          key={index}
          title={describePages(firstPage, lastPage)}
          onPress={() => openPage(protocolId, firstPage)}
        >
          {!!detail && (
            <AppText kind="detail" ink="secondary">
              {detail}
            </AppText>
          )}
        </ListRow>
      ))}
      {lines.length > shown && (
        <ActionButton
          look="soft"
          label={`Show more (${lines.length - shown})`}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
      {children}
    </Panel>
  );
}
