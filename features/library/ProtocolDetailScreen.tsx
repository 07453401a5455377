import { Redirect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { PendingScreen } from '@/components/ui/PendingScreen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

import { DeleteProtocolButton } from './DeleteProtocolCard';
import { ProtocolMenu } from './ProtocolMenu';
import { ProtocolOverview } from './ProtocolOverview';
import { describeProtocol } from './ProtocolRow';
import { SectionList } from './SectionList';
import { StudyActions } from './StudyActions';
import { useImportStatus } from './useImportStatus';
import { useProtocolDetail, type ProtocolDetail } from './useProtocolDetail';

function Detail({ detail }: { detail: ProtocolDetail }): ReactElement {
  const { protocol, sections } = detail;
  const state = useImportStatus(protocol);
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const select = useCallback((ids: string[], isOn: boolean) => {
    setSelected(
      (before) => new Set(isOn ? [...before, ...ids] : [...before].filter((id) => !ids.includes(id))),
    );
  }, []);
  const sectionIds = sections.filter(({ id, excluded }) => selected.has(id) && !excluded).map(({ id }) => id);

  // An edition that has not yet taken its place can be read, but is not studied.
  const foot =
    sections.length > 0 && !protocol.replacesId ? (
      <StudyActions protocolId={protocol.id} sectionIds={sectionIds} onClear={() => setSelected(new Set())} />
    ) : (
      <DeleteProtocolButton protocol={protocol} />
    );
  return (
    <ScreenFrame
      scrolls={false}
      title={protocol.name}
      subtitle={describeProtocol(protocol)}
      trailing={<ProtocolMenu {...detail} />}
      foot={foot}
    >
      <SectionList
        detail={detail}
        header={<ProtocolOverview detail={detail} state={state} />}
        selected={selected}
        onSelect={select}
      />
    </ScreenFrame>
  );
}

export function ProtocolDetailScreen({ id }: { id: string }): ReactElement {
  const query = useProtocolDetail(id);
  if (query.data && 'protocol' in query.data) return <Detail key={id} detail={query.data} />;
  if (query.data?.successorId) return <Redirect href={`/protocol/${query.data.successorId}`} />;
  return <PendingScreen title="Protocol" query={query} />;
}
