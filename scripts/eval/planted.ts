import { checkQuestion } from '@/domain/checks/checkQuestion';
import { writeQuestions } from '@/domain/writing/writeQuestions';

import type { Planted, Trial } from './plantedItem';
import { ORDER_TRIALS } from './plantedOrders';
import { SECTIONS, type SectionName } from './plantedSections';
import { TRAP_TRIALS } from './plantedTraps';

export interface PlantedMeasure {
  faults: number;
  /** Refused by code alone. An item that would go on to the blind pass counts as missed. */
  stopped: number;
  /** Worded apart from the built-in writer, whose own items pass by construction and are not counted. */
  good: number;
  passed: number;
  byFault: Record<string, { faults: number; stopped: number }>;
  missed: string[];
  refused: string[];
}

/** The built-in writer's own questions, spoilt in ways that suit any wording. */
function builtInTrials(section: SectionName): Trial[] {
  return writeQuestions(SECTIONS[section]).map((good) => {
    const swapped = good.stem.replace(/\ban adult\b|\ba child\b/, (who) =>
      who === 'a child' ? 'an adult' : 'a child',
    );
    const planted: Planted[] = [
      { fault: 'wrong key', item: { ...good, correctIndex: (good.correctIndex + 1) % good.options.length } },
      { fault: 'wrong page', item: { ...good, sourcePage: good.sourcePage + 1 } },
      ...(swapped === good.stem ? [] : [{ fault: 'adult for child', item: { ...good, stem: swapped } }]),
    ];
    return { section, good, planted };
  });
}

/** Plants one fault at a time in good items, and counts what the checks stop and what they let through. */
export function measurePlanted(): PlantedMeasure {
  const worded = [...ORDER_TRIALS, ...TRAP_TRIALS];
  const trials = [...worded, ...(Object.keys(SECTIONS) as SectionName[]).flatMap(builtInTrials)];
  const refused = worded.flatMap(({ good, section }) => {
    const check = checkQuestion(good, SECTIONS[section]);
    return check.ok ? [] : [`${good.stem} (${check.reason})`];
  });
  const byFault: PlantedMeasure['byFault'] = {};
  const missed: string[] = [];
  for (const { section, planted } of trials)
    for (const { fault, item } of planted) {
      const tally = (byFault[fault] ??= { faults: 0, stopped: 0 });
      tally.faults += 1;
      if (checkQuestion(item, SECTIONS[section]).ok)
        missed.push(`${fault}: ${item.stem} → ${item.options[item.correctIndex]}`);
      else tally.stopped += 1;
    }
  const faults = trials.reduce((count, { planted }) => count + planted.length, 0);
  return {
    faults,
    stopped: faults - missed.length,
    good: worded.length,
    passed: worded.length - refused.length,
    byFault,
    missed,
    refused,
  };
}
