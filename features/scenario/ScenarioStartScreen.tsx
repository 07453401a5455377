import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { STOP_MESSAGES } from '@/domain/generation/outcome';
import { goBack } from '@/hooks/goBack';
import { usePalette } from '@/theme';

import { beginScenario } from './beginScenario';

const NONE_TO_WRITE =
  'A scenario needs a treatment or a drug whose steps the page states clearly at your level, and none was found here.';

interface ScenarioStartProps {
  protocolId: string;
  /** Separated by commas. The whole protocol when empty. */
  sectionIds?: string;
}

export function ScenarioStartScreen({ protocolId, sectionIds }: ScenarioStartProps): ReactElement {
  const palette = usePalette();
  const [search, setSearch] = useState({ sectionIds });
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    const leaving = new AbortController();
    const sections = search.sectionIds ? search.sectionIds.split(',') : undefined;
    beginScenario(protocolId, sections, leaving.signal).then(
      (beginning) => {
        if (leaving.signal.aborted) return;
        if ('runId' in beginning) router.replace(`/scenario/${beginning.runId}`);
        else if (beginning.stop === 'limit') router.replace('/paywall?reason=scenario');
        else setProblem(beginning.stop === 'used-up' ? NONE_TO_WRITE : STOP_MESSAGES[beginning.stop]);
      },
      (error: Error) => setProblem(error.message),
    );
    return () => leaving.abort();
  }, [protocolId, search]);

  function searchAgain(next: typeof search): void {
    setProblem(null);
    setSearch(next);
  }

  return (
    <ScreenFrame title="Scenario">
      {problem === null ? (
        <BlankSlate icon={Ambulance} title="Preparing your call" message="A new one can take half a minute.">
          <ActivityIndicator color={palette.brandText} aria-label="Preparing" />
        </BlankSlate>
      ) : (
        <BlankSlate icon={Ambulance} tone="caution" title="No scenario to start" message={problem}>
          {!!search.sectionIds && (
            <ActionButton label="Use any section" onPress={() => searchAgain({ sectionIds: undefined })} />
          )}
          {problem !== NONE_TO_WRITE && (
            <ActionButton label="Try again" look="outlined" onPress={() => searchAgain({ ...search })} />
          )}
          <ActionButton label="Not now" look="plain" onPress={goBack} />
        </BlankSlate>
      )}
    </ScreenFrame>
  );
}
