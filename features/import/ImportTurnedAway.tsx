import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatePill } from '@/components/ui/StatePill';
import type { Protocol } from '@/domain/protocol/model';
import { DeleteProtocolButton } from '@/features/library/DeleteProtocolCard';
import { proceedWithImport } from '@/features/library/useImportStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProtocols } from '@/hooks/useProtocols';

import { describeStartFailure, useStartImport } from './useStartImport';

interface Replacing {
  replacesId?: string;
}

function ChooseAnother({
  replacesId,
  ...look
}: Replacing & Pick<ActionButtonProps, 'look' | 'size'>): ReactElement {
  const start = useStartImport(replacesId);
  return (
    <>
      <Notice tone="bad" message={describeStartFailure(start)} />
      <ActionButton label="Choose another file" onPress={() => start.mutate('picker')} {...look} />
    </>
  );
}

export function RefusalView({ message, replacesId }: Replacing & { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <ScreenFrame
      title="Import"
      subtitle="Nothing was saved"
      foot={<ChooseAnother size="foot" replacesId={replacesId} />}
    >
      <BlankSlate icon={FileX} tone="bad" title="This file was not imported" message={message} />
    </ScreenFrame>
  );
}

export function FailureView({ protocol, message }: { protocol: Protocol; message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <ScreenFrame
      title="Import"
      subtitle={protocol.name}
      foot={<ChooseAnother size="foot" replacesId={protocol.replacesId ?? undefined} />}
    >
      <BlankSlate icon={FileX} tone="bad" title="This file could not be read" message={message}>
        <Row>
          <StatePill label="Failed" tone="bad" />
        </Row>
        <Row wrap>
          <ActionButton label="Retry" look="outlined" onPress={() => proceedWithImport(protocol.id)} />
          <DeleteProtocolButton protocol={protocol} />
        </Row>
      </BlankSlate>
    </ScreenFrame>
  );
}

export function DuplicateView({ existingId, replacesId }: Replacing & { existingId: string }): ReactElement {
  const existing = useProtocols().data?.find((protocol) => protocol.id === existingId);
  const failed = existing?.status === 'Failed';
  const retry = (): void => {
    proceedWithImport(existingId);
    router.replace(`/import/${existingId}`);
  };
  return (
    <ScreenFrame
      title="Import"
      subtitle="Nothing new was saved"
      foot={
        <>
          <ActionButton
            size="foot"
            label={failed ? 'Retry' : 'Open existing protocol'}
            onPress={failed ? retry : () => router.dismissTo(`/protocol/${existingId}`)}
          />
          <ChooseAnother look="plain" replacesId={replacesId} />
        </>
      }
    >
      {existing && (
        <BlankSlate
          icon={Copy}
          tone={failed ? 'bad' : 'note'}
          title={failed ? 'This file failed before' : 'You already have this file'}
          message={
            failed
              ? (existing.errorMessage ?? undefined)
              : `It is the same as “${existing.name}”, with its questions and your progress.`
          }
        />
      )}
    </ScreenFrame>
  );
}
