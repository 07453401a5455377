import { studyTriggers } from './studyTriggers';

/**
 * tier: 0 EMT, 1 AEMT, 2 Paramedic. On a card or an answer it is the narrowest level that studies it.
 *   On a standing it is the level whose view the row gives.
 * pool: 0 out of study (flagged, retired, excluded, or an edition still waiting), 1 the sample, 2 in use.
 * scope: a protocol's id, or '' for all of them together.
 */
export const studyTables = `
CREATE TABLE quizSession (
  id TEXT PRIMARY KEY,
  protocolId TEXT REFERENCES protocol ON DELETE SET NULL,
  kind TEXT NOT NULL,
  startedAt TEXT NOT NULL,
  finishedAt TEXT,
  total INTEGER NOT NULL,
  correct INTEGER NOT NULL DEFAULT 0,
  -- The item on screen, which stays there after its answer until the user moves on.
  shownPosition INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX quizSessionByProtocol ON quizSession (protocolId);
CREATE INDEX unfinishedQuiz ON quizSession (finishedAt) WHERE finishedAt IS NULL;

CREATE TABLE quizItem (
  sessionId TEXT NOT NULL REFERENCES quizSession ON DELETE CASCADE,
  position INTEGER NOT NULL,
  questionId TEXT NOT NULL REFERENCES question ON DELETE CASCADE,
  reason TEXT NOT NULL,
  optionOrder TEXT NOT NULL,
  chosenIndex INTEGER,
  correct INTEGER,
  -- The section's last answers as the quiz began, so that Results can show what the quiz changed.
  recentBefore TEXT NOT NULL,
  UNIQUE (sessionId, position)
);
CREATE INDEX quizItemByQuestion ON quizItem (questionId);

CREATE TABLE answer (
  -- The order in which answers were given, whatever the clock said.
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  sessionId TEXT REFERENCES quizSession ON DELETE SET NULL,
  scenarioRunId TEXT REFERENCES scenarioRun ON DELETE SET NULL,
  stageIndex INTEGER,
  questionId TEXT REFERENCES question ON DELETE CASCADE,
  sectionId TEXT NOT NULL REFERENCES section ON DELETE CASCADE,
  protocolId TEXT NOT NULL,
  chosenIndex INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  answeredAt TEXT NOT NULL,
  localDate TEXT NOT NULL,
  tier INTEGER NOT NULL,
  flagged INTEGER NOT NULL DEFAULT 0,
  retired INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX answerBySection ON answer (sectionId);
CREATE INDEX answerByQuestion ON answer (questionId, localDate);
CREATE INDEX answerBySession ON answer (sessionId);
CREATE INDEX answerByRun ON answer (scenarioRunId) WHERE scenarioRunId IS NOT NULL;

CREATE TABLE streak (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currentDays INTEGER NOT NULL,
  bestDays INTEGER NOT NULL,
  lastQualifiedDate TEXT NOT NULL
);
CREATE TABLE streakRun (lastDate TEXT PRIMARY KEY, firstDate TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE card (
  questionId TEXT NOT NULL UNIQUE REFERENCES question ON DELETE CASCADE,
  protocolId TEXT NOT NULL,
  sectionId TEXT NOT NULL,
  tier INTEGER NOT NULL,
  pool INTEGER NOT NULL,
  -- Its place among its section's questions. New material comes in this order, so sections take turns.
  turn INTEGER NOT NULL,
  askFirst INTEGER NOT NULL DEFAULT 0,
  mastery TEXT NOT NULL DEFAULT 'unseen',
  stability REAL,
  difficulty REAL,
  lastDate TEXT,
  due TEXT,
  missedLast INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX cardByDue ON card (pool, due, turn);
CREATE INDEX cardBySection ON card (sectionId);
CREATE INDEX cardAskedFirst ON card (pool) WHERE askFirst = 1;

CREATE TABLE sectionStanding (
  sectionId TEXT NOT NULL REFERENCES section ON DELETE CASCADE,
  tier INTEGER NOT NULL,
  protocolId TEXT NOT NULL,
  category TEXT NOT NULL,
  pool INTEGER NOT NULL,
  answered INTEGER NOT NULL DEFAULT 0,
  correct INTEGER NOT NULL DEFAULT 0,
  unseen INTEGER NOT NULL DEFAULT 0,
  learning INTEGER NOT NULL DEFAULT 0,
  known INTEGER NOT NULL DEFAULT 0,
  -- The last 20 answers, newest first: 1 right, 0 wrong.
  recent TEXT NOT NULL DEFAULT '',
  -- Weakest first: recent accuracy, then too few answers (2), none (3), no questions (4).
  rank REAL GENERATED ALWAYS AS (CASE
    WHEN length(recent) >= 5 THEN 1.0 * length(replace(recent, '0', '')) / length(recent)
    WHEN recent <> '' THEN 2
    WHEN unseen + learning + known > 0 THEN 3
    ELSE 4 END) STORED,
  UNIQUE (sectionId, tier)
);
CREATE INDEX standingByRank ON sectionStanding (tier, rank, answered DESC) WHERE pool > 0;
CREATE INDEX standingByProtocol ON sectionStanding (protocolId, tier, rank, answered DESC) WHERE pool > 0;

CREATE TABLE categoryTotal (
  scope TEXT NOT NULL,
  tier INTEGER NOT NULL,
  category TEXT NOT NULL,
  pool INTEGER NOT NULL,
  sections INTEGER NOT NULL,
  sectionsWithQuestions INTEGER NOT NULL,
  answered INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  unseen INTEGER NOT NULL,
  learning INTEGER NOT NULL,
  known INTEGER NOT NULL,
  PRIMARY KEY (tier, scope, category, pool)
) WITHOUT ROWID;

CREATE TABLE dayTotal (
  scope TEXT NOT NULL,
  localDate TEXT NOT NULL,
  answered INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  wrong INTEGER NOT NULL,
  PRIMARY KEY (scope, localDate)
) WITHOUT ROWID;

CREATE TABLE dueTotal (
  scope TEXT NOT NULL,
  due TEXT NOT NULL,
  tier INTEGER NOT NULL,
  pool INTEGER NOT NULL,
  cards INTEGER NOT NULL,
  PRIMARY KEY (scope, due, tier, pool)
) WITHOUT ROWID;
${studyTriggers}`;
