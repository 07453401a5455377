import type { UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import type { Protocol, Section } from '@/domain/protocol/model';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { findSuccessorId } from '@/repositories/editions';
import { getProtocolSummary, type ProtocolSummary } from '@/repositories/library';
import { getCoverage, type Coverage } from '@/repositories/progress';
import { findPendingEdition } from '@/repositories/protocols';
import { countQuestionsBySection } from '@/repositories/questions';
import { listSections } from '@/repositories/sections';
import { useStudyLevel } from '@/stores/preferences';

export interface ProtocolDetail {
  protocol: ProtocolSummary;
  sections: Section[];
  questionCounts: Record<string, number>;
  coverage: Coverage;
  pendingEdition: Protocol | null;
}

/** For a protocol that is gone: the newer edition that took its place, if one did. */
type Gone = { successorId: string | null };

export function useProtocolDetail(id: string): UseQueryResult<ProtocolDetail | Gone> {
  const level = useStudyLevel();
  return useLocalQuery(queryKeys.protocolDetail(id, level), async (db) => {
    const protocol = await getProtocolSummary(db, id, level);
    if (!protocol) return { successorId: await findSuccessorId(db, id) };
    return {
      protocol,
      sections: await listSections(db, id),
      questionCounts: await countQuestionsBySection(db, id, level),
      coverage: await getCoverage(db, { protocolId: id, level }),
      pendingEdition: await findPendingEdition(db, id),
    };
  });
}
