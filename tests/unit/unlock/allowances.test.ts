import { describe, expect, it } from 'vitest';

import { mayImportProtocol, scenarioAllowance } from '@/domain/allowances';
import { countQuestions, QuestionLimitError, setQuestionFlag } from '@/repositories/questions';
import { openTestDatabase } from '@/tests/support/database';
import { seedProtocol } from '@/tests/support/library';
import { seedQuestions } from '@/tests/support/questions';

describe('one protocol at a time', () => {
  const held = { status: 'Ready', isSample: false, replacesId: null } as const;

  it.each(['Ready', 'Draft', 'Processing'] as const)('counts a %s protocol, until the unlock', (status) => {
    expect(mayImportProtocol([{ ...held, status }], false)).toBe(false);
    expect(mayImportProtocol([{ ...held, status }], true)).toBe(true);
  });

  it('counts neither the sample nor a failed file', () => {
    expect(
      mayImportProtocol(
        [
          { ...held, isSample: true },
          { ...held, status: 'Failed' },
        ],
        false,
      ),
    ).toBe(true);
  });
});

it('gives one scenario for each local day', () => {
  expect(scenarioAllowance(false, null, '2027-03-02')).toBe('available');
  expect(scenarioAllowance(false, '2027-03-01', '2027-03-02')).toBe('available');
  expect(scenarioAllowance(false, '2027-03-02', '2027-03-02')).toBe('used');
  expect(scenarioAllowance(true, '2027-03-02', '2027-03-02')).toBe('unlimited');
});

describe('undoing a flag', () => {
  async function withOneFlagged(others: number) {
    const db = await openTestDatabase();
    const { protocol, sections } = await seedProtocol(db);
    const [question] = await seedQuestions(db, sections[0], others + 1);
    await db.write((tx) => setQuestionFlag(tx, question.id, true, false));
    return async (unlocked: boolean) => {
      await db.write((tx) => setQuestionFlag(tx, question.id, false, unlocked));
      return countQuestions(db, protocol.id);
    };
  }

  it('may fill the free allowance, but not pass it', async () => {
    expect(await (await withOneFlagged(199))(false)).toBe(200);
    const undo = await withOneFlagged(200);
    await expect(undo(false)).rejects.toThrow(QuestionLimitError);
    expect(await undo(true)).toBe(201);
  });

  it('takes nothing from a protocol that outgrew the limit before the unlock lapsed', async () => {
    expect(await (await withOneFlagged(250))(false)).toBe(251);
  });
});
