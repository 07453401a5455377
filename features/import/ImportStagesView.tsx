import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { describeTimeLeft, importFraction, type ImportProgress } from '@/domain/library/importProgress';
import { DeleteProtocolButton } from '@/features/library/DeleteProtocolCard';
import { proceedWithImport, useImportStatus } from '@/features/library/useImportStatus';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import type { ProtocolSummary } from '@/repositories/library';
import { getImporter } from '@/stores/importWork';

import { ImportDial } from './ImportDial';
import { FailureView } from './ImportTurnedAway';
import { StageList } from './StageList';
import { restingProgress, stageRows, type StoredCounts } from './stageRows';

const HEADLINES = {
  Copying: 'Saving the PDF',
  'Reading pages': 'Reading your protocol',
  Sectioning: 'Finding its sections',
  Generating: 'Writing your questions',
};
const NOTHING_STORED = { pageCount: 0, pagesRead: 0, pagesScanned: 0, sectionCount: 0, questionCount: 0 };

interface RunningProps {
  id: string;
  progress: ImportProgress;
  name?: string;
  counts?: StoredCounts;
}

export function RunningView({ id, progress, name, counts = NOTHING_STORED }: RunningProps): ReactElement {
  const cancel = useLocalMutation(() => getImporter().cancel(id));
  const { stage, scansLeft, secondsLeft } = progress;
  const scanLine =
    secondsLeft === null ? 'Scanned pages take a few seconds each' : describeTimeLeft(secondsLeft);
  return (
    <ScreenFrame
      title="Import"
      subtitle={name}
      foot={
        <ActionButton
          size="foot"
          look="soft"
          label="Cancel"
          busy={cancel.isPending}
          onPress={cancel.mutate}
        />
      }
    >
      <ImportDial
        tone="brand"
        fraction={importFraction(progress, counts.questionCount)}
        headline={HEADLINES[stage]}
        line={scansLeft > 0 ? scanLine : 'This happens only once'}
      />
      <StageList rows={stageRows('Processing', counts, progress)} />
      <AppText kind="detail" ink="secondary" centred>
        You can leave this screen. If the app closes, the import picks up where it stopped.
      </AppText>
    </ScreenFrame>
  );
}

function openProtocol({ id, isNewEdition }: ProtocolSummary): void {
  if (isNewEdition) router.replace(`/protocol/${id}/changes`);
  else router.dismissTo(`/protocol/${id}`);
}

export function ImportStagesView({ protocol }: { protocol: ProtocolSummary }): ReactElement {
  const { id, name, isNewEdition } = protocol;
  const { status, reason, progress: live } = useImportStatus(protocol);
  // Just after Continue, the job has not yet looked at what is stored.
  const isStarting = live?.stage === 'Reading pages' && live.pageCount === 0;
  const progress = live && !isStarting ? live : restingProgress(protocol);
  if (status === 'Failed') return <FailureView protocol={protocol} message={reason ?? ''} />;
  if (status === 'Processing')
    return <RunningView id={id} name={name} progress={progress} counts={protocol} />;

  const stages = <StageList rows={stageRows(status, protocol, progress)} />;
  if (status === 'Ready') {
    const label = isNewEdition ? 'See what changed' : 'Open protocol';
    return (
      <ScreenFrame
        title="Import"
        subtitle={name}
        foot={<ActionButton size="foot" label={label} onPress={() => openProtocol(protocol)} />}
      >
        <ImportDial
          tone="good"
          fraction={1}
          headline="Ready to study"
          line={live ? 'More questions are being written in the background' : 'It works offline from now on'}
        />
        {stages}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title="Import"
      subtitle={name}
      foot={
        <>
          <ActionButton size="foot" label="Continue" onPress={() => proceedWithImport(id)} />
          <ActionButton look="plain" label="Open protocol" onPress={() => openProtocol(protocol)} />
        </>
      }
    >
      <ImportDial
        tone="caution"
        fraction={importFraction(progress, protocol.questionCount)}
        headline="Saved as a Draft"
        line={reason}
      />
      {stages}
      <DeleteProtocolButton protocol={protocol} />
    </ScreenFrame>
  );
}
