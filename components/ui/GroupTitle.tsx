import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';

/** The heading over a group of cards. */
export function GroupTitle({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <Row spread wrap style={styles.group}>
      <AppText kind="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { marginTop: space.sm }, title: { flexShrink: 1 } });
