import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Library from 'lucide-react-native/icons/library';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { Protocol } from '@/domain/protocol/model';
import { usePalette } from '@/theme';

interface ScopePickerProps {
  protocols: Pick<Protocol, 'id' | 'name'>[];
  protocolId: string | null;
  onChange: (protocolId: string | null) => void;
}

export const ALL_PROTOCOLS = 'All protocols';

export function ScopePicker({ protocols, protocolId, onChange }: ScopePickerProps): ReactElement {
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        label="Protocol"
        spokenLabel="Choose a protocol"
        icon={ChevronDown}
        look="soft"
        size="compact"
        onPress={() => setOpen(true)}
      />
      <BottomSheet visible={open} title="Show progress for" onClose={() => setOpen(false)}>
        {[{ id: null, name: ALL_PROTOCOLS }, ...protocols].map(({ id, name }) => (
          <ListRow
            key={id ?? name}
            bare
            icon={id ? BookOpen : Library}
            title={name}
            trailing={id === protocolId && <Check size={20} color={palette.brandText} />}
            onPress={() => {
              setOpen(false);
              onChange(id);
            }}
          />
        ))}
      </BottomSheet>
    </>
  );
}
