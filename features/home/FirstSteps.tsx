import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';

export function FirstSteps(): ReactElement {
  return (
    <Panel>
      <AppText kind="title" role="heading" aria-level={2}>
        Know your own protocols
      </AppText>
      <ListRow
        bare
        icon={FileUp}
        title="Import it once"
        detail="Your agency’s official PDF, or try the sample."
      />
      <ListRow
        bare
        icon={BookOpenCheck}
        title="Study with no signal"
        detail="Every answer points to its page in your protocol."
      />
      <ListRow
        bare
        icon={Target}
        title="Fix your weak areas"
        detail="What you miss comes back until you know it."
      />
    </Panel>
  );
}
