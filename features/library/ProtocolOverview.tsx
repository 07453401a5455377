import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CoverageBar } from '@/components/ui/CoverageBar';
import { FillBar } from '@/components/ui/FillBar';
import { Hairline } from '@/components/ui/Hairline';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { SampleWarning } from '@/components/ui/SampleWarning';
import { StatePill } from '@/components/ui/StatePill';
import { Tappable } from '@/components/ui/Tappable';
import { counted } from '@/domain/plural';
import { useGenerationWork } from '@/stores/generationWork';
import { space } from '@/theme';

import { ImportBar } from './ImportBar';
import { openPage } from './links';
import { proceedWithImport, STATUS_TONES, type ImportStatus } from './useImportStatus';
import type { ProtocolDetail } from './useProtocolDetail';

function Tool({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.tool}>
      <IconTile icon={icon} />
      <AppText kind="detail" centred>
        {label}
      </AppText>
    </Tappable>
  );
}

/** It follows the running job by itself, so that the list of sections is not drawn again for each question. */
function BackgroundWriting({ protocolId }: { protocolId: string }): ReactElement | null {
  const { running, written, target } = useGenerationWork(protocolId);
  if (!running || target === 0) return null;
  return (
    <View style={styles.writing}>
      <FillBar fraction={written / target} label="Writing questions" tone="note" height={6} />
      <AppText kind="detail" ink="secondary">
        Writing questions: {written} of up to {target}
      </AppText>
    </View>
  );
}

export function ProtocolOverview({
  detail,
  state,
}: {
  detail: ProtocolDetail;
  state: ImportStatus;
}): ReactElement {
  const { protocol, coverage, pendingEdition } = detail;
  const { id, sectionCount, questionCount } = protocol;
  const { status, reason, progress } = state;
  const proceed = (): void => {
    proceedWithImport(id);
    if (status !== 'Ready') router.navigate(`/import/${id}`);
  };
  return (
    <>
      <Panel>
        <Row wrap>
          <StatePill label={status} tone={STATUS_TONES[status]} />
          {sectionCount > 0 && (
            <AppText kind="detail" ink="secondary" style={styles.figures}>
              {counted(sectionCount, 'section')} · {counted(questionCount, 'question')}
            </AppText>
          )}
        </Row>
        <SampleWarning isSample={protocol.isSample} />
        {status === 'Processing' && progress && <ImportBar progress={progress} />}
        {status === 'Processing' && (
          <ActionButton label="Show progress" look="soft" onPress={() => router.navigate(`/import/${id}`)} />
        )}
        {!!reason && <AppText role="status">{reason}</AppText>}
        {(!!reason || status === 'Draft' || status === 'Failed') && (
          <ActionButton label={status === 'Failed' ? 'Retry' : 'Continue'} onPress={proceed} />
        )}
        {coverage.known + coverage.learning > 0 && <CoverageBar coverage={coverage} height={8} />}
        {status === 'Ready' && <BackgroundWriting protocolId={id} />}
        {protocol.pageCount > 0 && (
          <>
            <Hairline />
            <Row wrap style={styles.tools}>
              <Tool icon={FileText} label="Open PDF" onPress={() => openPage(id, 1)} />
              {sectionCount > 0 && (
                <>
                  <Tool
                    icon={TextSearch}
                    label="Search text"
                    onPress={() => router.navigate(`/protocol/${id}/search`)}
                  />
                  <Tool
                    icon={ClipboardList}
                    label="Import report"
                    onPress={() => router.navigate(`/protocol/${id}/report`)}
                  />
                </>
              )}
            </Row>
          </>
        )}
      </Panel>
      {pendingEdition && (
        <ListRow
          icon={RefreshCw}
          tone={STATUS_TONES[pendingEdition.status]}
          title={
            pendingEdition.status === 'Processing'
              ? 'A newer edition is on its way'
              : 'A newer edition is not finished'
          }
          detail="This one stays until that one is ready."
          onPress={() => router.navigate(`/import/${pendingEdition.id}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexShrink: 1 },
  writing: { gap: space.sm },
  tools: { alignItems: 'flex-start' },
  tool: { flexGrow: 1, minWidth: 64, alignItems: 'center', gap: 6 },
});
