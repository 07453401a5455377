import { rollupTriggers } from './rollup';

// Changes flow one way: protocol → section → question → card and answer → sectionStanding → totals.
// So whoever flags, excludes, retires, moves or deletes needs one plain statement, and nothing is recounted.

const tierOfNewQuestion = `CASE WHEN new.level IN ('ALS', 'Paramedic') THEN 2 WHEN new.level = 'AEMT' THEN 1 ELSE 0 END`;

const poolOfNewSection = `coalesce((
  SELECT CASE WHEN new.excluded OR replacesId IS NOT NULL THEN 0 WHEN isSample THEN 1 ELSE 2 END
  FROM protocol WHERE id = new.protocolId), 0)`;

const poolOfNewQuestion = `CASE WHEN new.flagged OR new.retired THEN 0 ELSE coalesce((
  SELECT pool FROM sectionStanding WHERE sectionId = new.sectionId AND tier = 0), 0) END`;

const countCard = (row: string, sign: string) => `
  UPDATE sectionStanding SET
    unseen = unseen ${sign} (${row}.mastery = 'unseen'),
    learning = learning ${sign} (${row}.mastery = 'learning'),
    known = known ${sign} (${row}.mastery = 'known')
  WHERE sectionId = ${row}.sectionId AND tier >= ${row}.tier AND ${row}.pool > 0;`;

const recountedRecent = `coalesce((SELECT group_concat(correct, '') FROM (
  SELECT correct FROM answer
  WHERE sectionId = sectionStanding.sectionId AND tier <= sectionStanding.tier AND NOT flagged AND NOT retired
  ORDER BY seq DESC LIMIT 20)), '')`;

const countAnswer = (row: string, sign: string, recent: string) => `
  UPDATE sectionStanding SET
    answered = answered ${sign} 1, correct = correct ${sign} ${row}.correct, recent = ${recent}
  WHERE sectionId = ${row}.sectionId AND tier >= ${row}.tier AND NOT ${row}.flagged AND NOT ${row}.retired;`;

const following = `
CREATE TRIGGER protocolChanged AFTER UPDATE OF replacesId, isSample ON protocol BEGIN
  UPDATE section SET excluded = excluded WHERE protocolId = new.id;
END;
-- Otherwise each answer that the cascade removes would first have its section recounted.
CREATE TRIGGER protocolGoing BEFORE DELETE ON protocol BEGIN
  DELETE FROM sectionStanding WHERE sectionId IN (SELECT id FROM section WHERE protocolId = old.id);
END;

CREATE TRIGGER sectionAdded AFTER INSERT ON section BEGIN
  INSERT INTO sectionStanding (sectionId, tier, protocolId, category, pool)
  SELECT new.id, column1, new.protocolId, new.category, ${poolOfNewSection} FROM (VALUES (0), (1), (2));
END;
CREATE TRIGGER sectionChanged AFTER UPDATE OF protocolId, category, excluded ON section BEGIN
  UPDATE sectionStanding SET protocolId = new.protocolId, category = new.category, pool = ${poolOfNewSection}
  WHERE sectionId = new.id;
  UPDATE card SET pool = (
    SELECT CASE WHEN flagged OR retired THEN 0 ELSE ${poolOfNewSection} END FROM question WHERE id = questionId)
  WHERE sectionId = new.id;
END;

CREATE TRIGGER questionAdded AFTER INSERT ON question BEGIN
  INSERT INTO card (questionId, protocolId, sectionId, tier, pool, turn, askFirst)
  VALUES (new.id, new.protocolId, new.sectionId, ${tierOfNewQuestion}, ${poolOfNewQuestion},
    (SELECT count(*) FROM card WHERE sectionId = new.sectionId),
    EXISTS (SELECT 1 FROM editionChange WHERE protocolId = new.protocolId AND passageOrdinal = new.passageOrdinal));
END;
CREATE TRIGGER editionChangeAdded AFTER INSERT ON editionChange BEGIN
  UPDATE card SET askFirst = 1 WHERE +due IS NULL AND questionId IN (
    SELECT id FROM question WHERE protocolId = new.protocolId AND passageOrdinal = new.passageOrdinal);
END;
CREATE TRIGGER questionChanged AFTER UPDATE OF protocolId, sectionId, level, flagged, retired ON question BEGIN
  UPDATE card SET protocolId = new.protocolId, sectionId = new.sectionId, tier = ${tierOfNewQuestion},
    pool = ${poolOfNewQuestion}
  WHERE questionId = new.id;
  UPDATE answer SET protocolId = new.protocolId, sectionId = new.sectionId, tier = ${tierOfNewQuestion},
    flagged = new.flagged, retired = new.retired
  WHERE questionId = new.id;
END;

CREATE TRIGGER cardAdded AFTER INSERT ON card BEGIN ${countCard('new', '+')} END;
CREATE TRIGGER cardRemoved AFTER DELETE ON card BEGIN ${countCard('old', '-')} END;
CREATE TRIGGER cardChanged AFTER UPDATE OF sectionId, tier, pool, mastery ON card
BEGIN ${countCard('old', '-')} ${countCard('new', '+')} END;
CREATE TRIGGER cardLeftStudy AFTER UPDATE OF pool ON card WHEN new.pool = 0 BEGIN
  DELETE FROM quizItem WHERE questionId = new.questionId AND chosenIndex IS NULL;
END;

CREATE TRIGGER answerAdded AFTER INSERT ON answer
BEGIN ${countAnswer('new', '+', 'substr(new.correct || recent, 1, 20)')} END;
CREATE TRIGGER answerRemoved AFTER DELETE ON answer BEGIN ${countAnswer('old', '-', recountedRecent)} END;
CREATE TRIGGER answerChanged AFTER UPDATE OF sectionId, tier, flagged, retired ON answer
BEGIN ${countAnswer('old', '-', recountedRecent)} ${countAnswer('new', '+', recountedRecent)} END;

CREATE TRIGGER quizItemRemoved AFTER DELETE ON quizItem BEGIN
  UPDATE quizSession SET total = total - 1, correct = correct - coalesce(old.correct, 0),
    finishedAt = coalesce(finishedAt, (
      SELECT quizSession.startedAt
      WHERE NOT EXISTS (SELECT 1 FROM quizItem WHERE sessionId = old.sessionId AND chosenIndex IS NULL)))
  WHERE id = old.sessionId;
  DELETE FROM quizSession WHERE id = old.sessionId AND total = 0;
END;`;

export const studyTriggers = [
  following,
  rollupTriggers({
    totals: 'categoryTotal',
    source: 'sectionStanding',
    keys: ['tier', 'category', 'pool'],
    sums: {
      sections: '1',
      sectionsWithQuestions: '$.unseen + $.learning + $.known > 0',
      answered: '$.answered',
      correct: '$.correct',
      unseen: '$.unseen',
      learning: '$.learning',
      known: '$.known',
    },
    when: '$.pool > 0',
    watches: ['category', 'pool', 'answered', 'correct', 'unseen', 'learning', 'known'],
  }),
  rollupTriggers({
    totals: 'dayTotal',
    source: 'answer',
    keys: ['localDate'],
    sums: { answered: '1', correct: '$.correct AND NOT $.flagged', wrong: 'NOT $.correct AND NOT $.flagged' },
    when: '1',
    watches: ['flagged'],
    outlivesRows: true,
  }),
  rollupTriggers({
    totals: 'dueTotal',
    source: 'card',
    keys: ['due', 'tier', 'pool'],
    sums: { cards: '1' },
    when: '$.pool > 0 AND $.due IS NOT NULL',
    watches: ['due', 'tier', 'pool'],
  }),
].join('\n');
