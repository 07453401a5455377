import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, onChange }: StepperProps): ReactElement {
  return (
    <Row spread wrap>
      <AppText kind="strong" style={styles.label}>
        {label}
      </AppText>
      <Row>
        <IconButton
          icon={Minus}
          label={`Lower ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText kind="title" centred aria-live="polite" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon={Plus}
          label={`Raise ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, value: { minWidth: 44 } });
