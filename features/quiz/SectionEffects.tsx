import { router } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { ENOUGH_ANSWERS, judgeSection, weaknessChange } from '@/domain/study/weakness';
import { describeTally } from '@/domain/study/wording';
import type { QuizItem } from '@/repositories/quizzes';
import type { Standing } from '@/repositories/standings';

const LOOKS = {
  becameWeak: { words: 'Now weak', icon: TrendingDown, tone: 'bad' },
  stillWeak: { words: 'Still weak', icon: TriangleAlert, tone: 'caution' },
  recovered: { words: 'No longer weak', icon: TrendingUp, tone: 'good' },
} as const;

/** What a quiz did to the weak sections that it touched. */
export function SectionEffects({
  items,
  standings,
}: {
  items: QuizItem[];
  standings: Standing[];
}): ReactElement {
  const effects = standings.flatMap((standing) => {
    const before = items.find((item) => item.question.sectionId === standing.sectionId)?.recentBefore ?? [];
    const change = weaknessChange(before, standing.recent);
    return change ? [{ ...standing, ...LOOKS[change], before: judgeSection(before) }] : [];
  });
  const unjudged = standings.filter(({ recent }) => recent.length < ENOUGH_ANSWERS).length;
  return (
    <Panel>
      <AppText kind="heading" role="heading" aria-level={2}>
        Weak areas
      </AppText>
      {effects.length === 0 && (
        <AppText ink="secondary">
          {unjudged > 0
            ? `None found yet. A section is judged from ${ENOUGH_ANSWERS} answers, and ${unjudged} of these ${unjudged === 1 ? 'has' : 'have'} fewer.`
            : 'None of the sections in this quiz is weak.'}
        </AppText>
      )}
      {effects.map(({ sectionId, title, recent, before, words, icon, tone }) => (
        <ListRow
          key={sectionId}
          bare
          icon={icon}
          tone={tone}
          title={title}
          detail={`${words}: ${describeTally(judgeSection(recent))}${before.answered ? `\nBefore: ${describeTally(before)}` : ''}`}
          onPress={() => router.navigate(`/progress/${sectionId}`)}
        />
      ))}
    </Panel>
  );
}
