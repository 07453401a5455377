import type { ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { DocumentReader } from '@/reader/contract';
import { createPhoneReader } from '@/reader/hosts/phone/phoneReader';
import ReaderPage from '@/reader/hosts/phone/ReaderPage';

function inForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}

const phoneReader = createPhoneReader(inForeground);

export const documentReader: DocumentReader = phoneReader;

/** One unseen web view for each open document. */
export function ReaderViews(): ReactElement {
  const sessions = useStore(phoneReader.sessions);
  return (
    <View style={styles.unseen} aria-hidden>
      {sessions.map((session) => (
        <ReaderPage
          key={session.key}
          {...session.actions}
          // Expo would reload the same view, but Android cannot use one whose process has died.
          dom={{ onContentProcessDidTerminate: session.lose, onRenderProcessGone: session.lose }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps a size, because a web view that is out of the layout is suspended.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
