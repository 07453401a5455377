import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface BlankSlateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function BlankSlate({ icon, title, message, tone, children }: BlankSlateProps): ReactElement {
  return (
    <View style={styles.slate}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText kind="title" role="heading" aria-level={2} centred>
        {title}
      </AppText>
      {!!message && (
        <AppText ink="secondary" centred>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.md,
  },
});
