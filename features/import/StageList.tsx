import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { corner, space, themedStyles, usePalette } from '@/theme';

import type { StageRow } from './stageRows';

const SPOKEN = { done: 'done', active: 'in progress', paused: 'paused', waiting: 'waiting' };

function StageMark({ state, number }: { state: StageRow['state']; number: number }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.mark, styles[state]]}>
      {state === 'done' && <Check size={18} strokeWidth={3} color={palette.good} />}
      {state === 'active' && <ActivityIndicator color={palette.brandText} />}
      {state === 'paused' && <Pause size={16} color={palette.caution} />}
      {state === 'waiting' && (
        <AppText kind="small" ink="secondary" allowFontScaling={false}>
          {number}
        </AppText>
      )}
    </View>
  );
}

export function StageList({ rows }: { rows: StageRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <Panel role="list" aria-label="Import stages" style={styles.list}>
      {rows.map(({ stage, state, detail }, index) => {
        const isLast = index === rows.length - 1;
        return (
          <View
            key={stage}
            accessible
            role="listitem"
            aria-label={`${stage}, ${SPOKEN[state]}. ${detail}`}
            style={styles.row}
          >
            <View style={styles.rail}>
              <StageMark state={state} number={index + 1} />
              {!isLast && <View style={[styles.link, state === 'done' && styles.linkDone]} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <AppText kind="strong" ink={state === 'waiting' ? 'secondary' : 'text'}>
                {stage}
              </AppText>
              <AppText kind="detail" ink="quiet" style={styles.figures}>
                {detail}
              </AppText>
            </View>
          </View>
        );
      })}
    </Panel>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    list: { gap: 0 },
    row: { flexDirection: 'row', gap: 14 },
    rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
    mark: {
      width: 32,
      height: 32,
      borderRadius: corner.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    done: { backgroundColor: palette.goodFill },
    active: { backgroundColor: palette.brandTile },
    paused: { backgroundColor: palette.cautionFill },
    waiting: { backgroundColor: palette.sunken },
    link: { flex: 1, width: 2, borderRadius: 1, backgroundColor: palette.hairline },
    linkDone: { backgroundColor: palette.good },
    words: { flex: 1 },
    spaced: { paddingBottom: space.lg },
    figures: { fontVariant: ['tabular-nums'] },
  }),
);
