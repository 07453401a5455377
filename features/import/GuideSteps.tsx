import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileStack from 'lucide-react-native/icons/file-stack';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TextSelect from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { MAX_FILE_MEGABYTES } from '@/domain/library/messages';
import { MAX_PAGES } from '@/domain/protocol/model';

type Step = { icon: LucideIcon; title: string; detail: string };

export const FILE_STEPS: Step[] = [
  {
    icon: BadgeCheck,
    title: 'Use the official PDF',
    detail: 'Your agency’s current edition.',
  },
  {
    icon: TextSelect,
    title: 'Prefer a text PDF',
    detail: 'Scans work too, but more slowly.',
  },
  {
    icon: FileStack,
    title: 'One protocol set per file',
    detail: 'A whole manual is fine.',
  },
  {
    icon: Ruler,
    title: `Up to ${MAX_PAGES} pages and ${MAX_FILE_MEGABYTES} MB`,
    detail: 'Remove any password first.',
  },
];

export const EDITION_STEPS: Step[] = [
  {
    icon: ArchiveRestore,
    title: 'Your progress comes with you',
    detail: 'Questions that the new pages still support keep their history. The rest are retired.',
  },
  {
    icon: GitCompare,
    title: 'What changed is asked first',
    detail: 'You see each changed line beside the old one.',
  },
  {
    icon: ShieldCheck,
    title: 'The old edition stays until then',
    detail: 'It is removed only once the new one is ready.',
  },
];

export function GuideSteps({ title, steps }: { title: string; steps: Step[] }): ReactElement {
  return (
    <Panel>
      <AppText kind="eyebrow" ink="brandText" role="heading" aria-level={2}>
        {title}
      </AppText>
      {steps.map((step) => (
        <ListRow bare key={step.title} {...step} />
      ))}
    </Panel>
  );
}
