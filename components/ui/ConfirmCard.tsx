import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Notice } from './Notice';
import { Overlay, type OverlayProps } from './Overlay';
import { Row } from './Row';

interface ConfirmCardProps extends OverlayProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  error?: string | null;
}

/** A centred card with two buttons. Children, such as a field, go above them. */
export function ConfirmCard(props: ConfirmCardProps): ReactElement {
  return (
    <Overlay place="centre" visible={props.visible} title={props.title} onClose={props.onClose}>
      {!!props.message && <AppText ink="secondary">{props.message}</AppText>}
      {props.children}
      <Notice tone="bad" message={props.error} />
      <Row wrap gap={space.md}>
        <ActionButton
          label={props.cancelLabel ?? 'Cancel'}
          look="soft"
          onPress={props.onClose}
          style={styles.half}
        />
        <ActionButton
          label={props.confirmLabel}
          look={props.destructive ? 'destructive' : 'filled'}
          busy={props.busy}
          onPress={props.onConfirm}
          style={styles.half}
        />
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: 110 } });
