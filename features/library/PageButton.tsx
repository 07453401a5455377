import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { space } from '@/theme';

import { openPage } from './links';

interface PageButtonProps {
  protocolId: string;
  page: number;
  /** The viewer highlights it. */
  quote?: string;
}

export function PageButton({ protocolId, page, quote }: PageButtonProps): ReactElement {
  return (
    <ActionButton
      look="plain"
      size="compact"
      icon={FileText}
      label={`Open p. ${page}`}
      onPress={() => openPage(protocolId, page, quote)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: space.xs } });
