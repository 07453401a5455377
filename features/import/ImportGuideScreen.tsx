import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { LevelPicker } from '@/components/ui/LevelPicker';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Rise } from '@/components/ui/Rise';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { STUDY_AID_LINE } from '@/constants/studyAid';
import { FREE_LIMITS_LINE, mayImportProtocol } from '@/domain/allowances';
import type { Protocol } from '@/domain/protocol/model';
import { useOnline } from '@/hooks/useOnline';
import { useProtocols } from '@/hooks/useProtocols';
import { useUnlocked } from '@/stores/entitlement';
import { usePreferences } from '@/stores/preferences';

import { EDITION_STEPS, FILE_STEPS, GuideSteps } from './GuideSteps';
import { describeStartFailure, useStartImport } from './useStartImport';

const OFFLINE_LINE =
  'You are offline. The PDF can be read and sectioned now. Its questions need a connection.';

function PlaceTaken({ holder }: { holder: Protocol }): ReactElement {
  return (
    <Notice
      tone="caution"
      message={`The free version holds one protocol at a time, and you have “${holder.name}”.`}
    >
      <Row wrap>
        <ActionButton
          label="Replace with a newer edition"
          look="soft"
          size="compact"
          onPress={() => router.setParams({ replaces: holder.id })}
        />
        <ActionButton
          label="Unlock more"
          look="soft"
          size="compact"
          onPress={() => router.navigate('/paywall?reason=protocols')}
        />
      </Row>
    </Notice>
  );
}

export function ImportGuideScreen({ replacesId }: { replacesId?: string }): ReactElement {
  const protocols = useProtocols().data ?? [];
  const unlocked = useUnlocked();
  const online = useOnline();
  const start = useStartImport(replacesId);
  // Settled on arrival, so that the card does not vanish under the thumb that answers it.
  const [asksLevel] = useState(() => usePreferences.getState().studyLevel === null);

  const replaced = protocols.find((protocol) => protocol.id === replacesId);
  const holder = protocols.find((protocol) => !mayImportProtocol([protocol], unlocked));
  const sample = protocols.find((protocol) => protocol.isSample);

  return (
    <ScreenFrame
      title={replacesId ? 'Replace with a newer edition' : 'Import a protocol'}
      subtitle={replaced?.name ?? 'Import it once, then study it offline'}
      foot={
        <>
          <Notice tone="bad" message={describeStartFailure(start)} />
          <ActionButton size="foot" icon={FileUp} label="Choose PDF" onPress={() => start.mutate('picker')} />
        </>
      }
    >
      {holder && !replacesId && <PlaceTaken holder={holder} />}
      <Notice message={online ? null : OFFLINE_LINE} />
      {asksLevel && (
        <Rise>
          <Panel>
            <LevelPicker />
          </Panel>
        </Rise>
      )}
      {!!replacesId && (
        <Rise>
          <GuideSteps title="What happens" steps={EDITION_STEPS} />
        </Rise>
      )}
      <Rise order={1}>
        <GuideSteps title="Before you choose a file" steps={FILE_STEPS} />
      </Rise>
      {!replacesId && (
        <Rise order={2}>
          <ListRow
            icon={FlaskConical}
            tone="note"
            title={sample ? 'Open the sample protocol' : 'Try the sample protocol'}
            detail="A fictional 40-page manual. It does not count toward the free limit."
            onPress={() => {
              if (sample) router.replace(`/protocol/${sample.id}`);
              else if (!start.isPending || start.variables !== 'sample') start.mutate('sample');
            }}
          />
        </Rise>
      )}
      <AppText kind="detail" ink="secondary">
        {STUDY_AID_LINE} The PDF itself stays on this device.
      </AppText>
      {!unlocked && (
        <AppText kind="detail" ink="secondary">
          {FREE_LIMITS_LINE}
        </AppText>
      )}
    </ScreenFrame>
  );
}
