import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { corner, space, toneColours, usePalette, type Tone } from '@/theme';

import { AppText } from './AppText';

const ICONS = {
  brand: Info,
  neutral: Info,
  note: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  bad: CircleAlert,
};

interface NoticeProps {
  /** Nothing shows without one, so `error?.message` can be passed as it is. */
  message: string | null | undefined;
  tone?: Tone;
  /** An action under the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'note', children }: NoticeProps): ReactElement | null {
  const { ink, fill } = toneColours(usePalette(), tone);
  useAnnouncement(tone === 'bad' || tone === 'good' ? message : null);
  if (!message) return null;
  const Icon = ICONS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon size={18} color={ink} />
      <View style={styles.words}>
        <AppText kind="detail" role={tone === 'bad' ? 'alert' : 'status'} style={{ color: ink }}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corner.field },
  words: { flex: 1, gap: space.sm },
});
