import { type ReactElement, useState } from 'react';

import { PendingScreen } from '@/components/ui/PendingScreen';
import { queryKeys } from '@/constants/queryKeys';
import type { Protocol } from '@/domain/protocol/model';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getProtocol } from '@/repositories/protocols';
import { getScenarioRun, type ScenarioRun } from '@/repositories/scenarios';

import { Debrief } from './Debrief';
import { StageView } from './StageView';

export function ScenarioScreen({ runId }: { runId: string }): ReactElement {
  const query = useLocalQuery(queryKeys.scenarioRun(runId), async (db) => {
    const run = await getScenarioRun(db, runId);
    const protocol = run && (await getProtocol(db, run.scenario.protocolId));
    return run && protocol && { run, protocol };
  });
  return query.data ? <Play key={runId} {...query.data} /> : <PendingScreen title="Scenario" query={query} />;
}

function Play({ run, protocol }: { run: ScenarioRun; protocol: Protocol }): ReactElement {
  // An answered stage stays on screen, with its feedback, until the user moves on.
  const [index, setIndex] = useState(run.choices.length);
  const stage = run.scenario.stages[index];
  if (!stage) return <Debrief run={run} protocol={protocol} />;
  return <StageView key={index} {...{ run, protocol, stage, index }} onNext={() => setIndex(index + 1)} />;
}
