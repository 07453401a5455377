import { expect, test } from 'vitest';

import { measurePlanted } from '@/scripts/eval/planted';

test('the checks stop planted faults and pass good items in wording of their own', () => {
  const { faults, stopped, good, passed, missed, refused, byFault } = measurePlanted();
  expect(faults).toBeGreaterThanOrEqual(300);
  expect(Object.keys(byFault).length).toBeGreaterThanOrEqual(11);
  expect(stopped / faults, missed.join('\n')).toBeGreaterThanOrEqual(0.99);
  expect(passed / good, refused.join('\n')).toBeGreaterThanOrEqual(0.9);
});
