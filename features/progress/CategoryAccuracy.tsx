import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FillBar } from '@/components/ui/FillBar';
import { Row } from '@/components/ui/Row';
import { percentOf } from '@/domain/study/weakness';
import { describeTally } from '@/domain/study/wording';
import type { ProgressOverview } from '@/repositories/overviews';
import { questionCountOf } from '@/repositories/progress';

import { ReportPanel } from './ReportPanel';

export function CategoryAccuracy({ categories }: Pick<ProgressOverview, 'categories'>): ReactElement {
  return (
    <ReportPanel title="Accuracy by category" detail="All answers so far">
      {categories.map((totals) => (
        <View key={totals.category} role="group" aria-label={totals.category} style={styles.category}>
          <Row spread wrap>
            <AppText kind="strong">{totals.category}</AppText>
            <AppText kind="detail" ink="secondary">
              {totals.answered > 0 ? describeTally(totals) : 'Not started'}
            </AppText>
          </Row>
          <FillBar fraction={percentOf(totals) / 100} label={`${totals.category} accuracy`} />
          <AppText kind="detail" ink="quiet">
            {questionCountOf(totals) > 0
              ? `${totals.known} known · ${totals.learning} learning · ${totals.unseen} unseen`
              : 'No questions yet'}
          </AppText>
        </View>
      ))}
    </ReportPanel>
  );
}

const styles = StyleSheet.create({ category: { gap: 6 } });
