import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { StatePill } from '@/components/ui/StatePill';
import type { EditionChange } from '@/domain/editions/edition';
import { markDifferences } from '@/domain/library/marking';
import { corner, space, themedStyles, type Tone } from '@/theme';

import { MarkedText } from './MarkedText';
import { PageButton } from './PageButton';

const KINDS: Record<EditionChange['kind'], { label: string; tone: Tone }> = {
  changed: { label: 'Changed', tone: 'caution' },
  added: { label: 'Added', tone: 'good' },
  removed: { label: 'Removed', tone: 'bad' },
  'section-added': { label: 'New section', tone: 'good' },
  'section-removed': { label: 'Section removed', tone: 'bad' },
};

export function ChangeCard({
  protocolId,
  change,
}: {
  protocolId: string;
  change: EditionChange;
}): ReactElement {
  const styles = useStyles();
  const { oldScope, newScope, page } = change;
  // When what a line stands under is what changed, that is compared too.
  const isRescoped = change.kind === 'changed' && oldScope !== newScope;
  const withScope = (scope: string | null, text: string | null): string =>
    isRescoped && scope ? `${scope} › ${text}` : (text ?? '');
  const [was, now] = [withScope(oldScope, change.oldText), withScope(newScope, change.newText)];
  const scope = !isRescoped && (newScope ?? oldScope);
  return (
    <Panel style={styles.card}>
      <Row spread wrap>
        <StatePill {...KINDS[change.kind]} />
        {page !== null && (
          <View style={styles.link}>
            <PageButton protocolId={protocolId} page={page} quote={change.newText ?? undefined} />
          </View>
        )}
      </Row>
      <View>
        <AppText kind="strong">{change.sectionTitle}</AppText>
        {!!scope && (
          <AppText kind="detail" ink="brandText">
            {scope}
          </AppText>
        )}
      </View>
      {!!now && (
        <View>
          <AppText kind="eyebrow" ink="quiet">
            Now
          </AppText>
          <MarkedText runs={was ? markDifferences(now, was) : [{ text: now, marked: false }]} />
        </View>
      )}
      {!!was && (
        <View style={styles.was}>
          <AppText kind="eyebrow" ink="secondary">
            Was
          </AppText>
          <MarkedText ink="secondary" mark="struck" runs={markDifferences(was, now)} />
        </View>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: { gap: space.sm },
    link: { marginVertical: -10 },
    was: { padding: space.md, borderRadius: corner.field, backgroundColor: palette.sunken },
  }),
);
