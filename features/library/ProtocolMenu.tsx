import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';

import { DeleteProtocolCard } from './DeleteProtocolCard';
import { RenameCard } from './RenameCard';
import type { ProtocolDetail } from './useProtocolDetail';

export function ProtocolMenu({ protocol, pendingEdition }: ProtocolDetail): ReactElement {
  const [open, setOpen] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const close = (): void => setOpen(null);
  const leaveFor = (href: string) => (): void => {
    close();
    router.navigate(href);
  };
  const isReplaceable = protocol.sectionCount > 0 && !protocol.isSample && !protocol.replacesId;
  const isBeingReplaced = pendingEdition && pendingEdition.status !== 'Failed';
  return (
    <>
      <IconButton icon={Ellipsis} label="Protocol options" onPress={() => setOpen('menu')} />
      <BottomSheet visible={open === 'menu'} title="Protocol options" onClose={close}>
        {protocol.questionCount > 0 && !protocol.replacesId && (
          <ListRow
            bare
            icon={ChartColumn}
            title="See your progress"
            onPress={leaveFor(`/progress?protocolId=${protocol.id}`)}
          />
        )}
        <ListRow bare icon={Pencil} title="Rename" onPress={() => setOpen('rename')} />
        {isReplaceable && !isBeingReplaced && (
          <ListRow
            bare
            icon={RefreshCw}
            title="Replace with a newer edition"
            detail="Keeps your history where it still holds"
            onPress={leaveFor(`/import?replaces=${protocol.id}`)}
          />
        )}
        {protocol.isNewEdition && (
          <ListRow
            bare
            icon={GitCompare}
            title="What changed"
            onPress={leaveFor(`/protocol/${protocol.id}/changes`)}
          />
        )}
        <ListRow bare icon={Trash} tone="bad" title="Delete" onPress={() => setOpen('delete')} />
      </BottomSheet>
      {open === 'rename' && <RenameCard protocol={protocol} onClose={close} />}
      {open === 'delete' && <DeleteProtocolCard protocol={protocol} onClose={close} />}
    </>
  );
}
