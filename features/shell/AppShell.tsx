import { QueryClientProvider } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BackgroundWork } from '@/providers/BackgroundWork';
import { useStartUp } from '@/providers/useStartUp';
import { themedStyles } from '@/theme';

import { Setback } from './Setback';

void SplashScreen.preventAutoHideAsync();

export function AppShell(): ReactElement {
  const styles = useStyles();
  const startUp = useStartUp();
  const loading = startUp.stage === 'loading';
  useEffect(() => {
    if (!loading) SplashScreen.hide();
  }, [loading]);

  const again = { actionLabel: 'Try again', onAction: () => void reloadAppAsync() };
  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar style="auto" />
      {startUp.stage === 'other-tab' && (
        <Setback
          title="Open in another tab"
          message="Close the other tab, and the app carries on here."
          {...again}
        />
      )}
      {startUp.stage === 'failed' && (
        <Setback title="The app could not start" message={startUp.error.message} {...again} />
      )}
      {startUp.stage === 'ready' && (
        <QueryClientProvider client={startUp.queryClient}>
          <Stack screenOptions={{ headerShown: false, contentStyle: styles.page }} />
          <BackgroundWork />
        </QueryClientProvider>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: palette.page } }),
);
