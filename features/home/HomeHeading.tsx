import dayjs from 'dayjs';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { LocalDate } from '@/domain/study/localDate';
import { space } from '@/theme';

export function HomeHeading({ today }: { today: LocalDate }): ReactElement {
  return (
    <Row spread wrap style={styles.heading}>
      <View>
        <AppText kind="eyebrow" ink="brandText">
          {dayjs(today).format('ddd, MMM D')}
        </AppText>
        <AppText kind="display" role="heading">
          Today
        </AppText>
      </View>
      <Row gap={space.xs}>
        <ActionButton
          label="Progress"
          icon={ChartColumn}
          look="soft"
          size="compact"
          onPress={() => router.navigate('/progress')}
        />
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: space.xs } });
