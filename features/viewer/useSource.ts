import type { UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/constants/queryKeys';
import type { Protocol } from '@/domain/protocol/model';
import type { PageBox } from '@/domain/protocol/passage';
import { quoteBoxes } from '@/domain/viewer/quoteBoxes';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listPagePassages } from '@/repositories/passages';
import { getProtocol } from '@/repositories/protocols';
import { getQuestion } from '@/repositories/questions';

export interface SourceRequest {
  protocolId: string;
  page: number;
  questionId?: string;
  quote?: string;
}

export interface Source {
  protocol: Protocol;
  page: number;
  quote: string;
  headings: string[];
  marks: PageBox[];
}

/** The protocol to show, at a page that it has, with the quote and where it is. Null once it is deleted. */
export function useSource(request: SourceRequest): UseQueryResult<Source | null> {
  return useLocalQuery(queryKeys.viewerSource(request), async (db): Promise<Source | null> => {
    const protocol = await getProtocol(db, request.protocolId);
    if (!protocol) return null;
    const page = Math.max(1, Math.min(protocol.pageCount, request.page));
    const question = request.questionId ? await getQuestion(db, request.questionId) : null;
    // A retired question's place is in the edition that was replaced.
    if (question && !question.retired && question.sourcePage === page) {
      return {
        protocol,
        page,
        quote: question.sourceQuote,
        headings: question.headings,
        marks: question.boxes,
      };
    }
    const quote = request.quote ?? '';
    const marks = quote ? quoteBoxes(await listPagePassages(db, protocol.id, page), quote) : [];
    return { protocol, page, quote, headings: [], marks };
  });
}
