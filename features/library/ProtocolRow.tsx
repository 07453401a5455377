import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileWarning from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CoverageBar } from '@/components/ui/CoverageBar';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { StatePill } from '@/components/ui/StatePill';
import { counted } from '@/domain/plural';
import type { Protocol } from '@/domain/protocol/model';
import type { ListedProtocol } from '@/repositories/library';
import { questionCountOf } from '@/repositories/progress';
import { space } from '@/theme';

import { ImportBar } from './ImportBar';
import { STATUS_TONES, useImportStatus } from './useImportStatus';

export function describeProtocol({ agencyLabel, pageCount }: Protocol): string {
  return [agencyLabel, pageCount > 0 && counted(pageCount, 'page')].filter(Boolean).join(' · ');
}

export function ProtocolRow({ protocol }: { protocol: ListedProtocol }): ReactElement {
  const { status, reason, progress } = useImportStatus(protocol);
  const questions = questionCountOf(protocol.coverage);
  return (
    <ListRow
      icon={status === 'Failed' ? FileWarning : BookOpen}
      tone={status === 'Failed' ? 'bad' : 'brand'}
      title={protocol.name}
      detail={describeProtocol(protocol)}
      onPress={() => router.navigate(`/protocol/${protocol.id}`)}
    >
      <View style={styles.state}>
        <Row wrap gap={6}>
          <StatePill label={status} tone={STATUS_TONES[status]} />
          {protocol.isSample && <StatePill label="Sample" />}
          {protocol.replacesId !== null && <StatePill label="Newer edition" />}
          {questions > 0 && (
            <AppText kind="detail" ink="quiet">
              {counted(questions, 'question')}
            </AppText>
          )}
        </Row>
        {status === 'Processing' && progress && <ImportBar progress={progress} />}
        {!!reason && (
          <AppText kind="detail" ink="secondary" numberOfLines={2}>
            {reason}
          </AppText>
        )}
        {protocol.coverage.unseen < questions && <CoverageBar coverage={protocol.coverage} height={6} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ state: { gap: space.sm, marginTop: 6 } });
