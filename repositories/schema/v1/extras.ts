export const extrasTables = `
CREATE TABLE scenario (
  id TEXT PRIMARY KEY,
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  sectionId TEXT NOT NULL REFERENCES section ON DELETE CASCADE,
  title TEXT NOT NULL,
  dispatch TEXT NOT NULL,
  stages TEXT NOT NULL,
  writer TEXT NOT NULL,
  level TEXT,
  createdAt TEXT NOT NULL
);
CREATE TABLE scenarioRun (
  id TEXT PRIMARY KEY,
  scenarioId TEXT NOT NULL REFERENCES scenario ON DELETE CASCADE,
  startedAt TEXT NOT NULL,
  finishedAt TEXT,
  score INTEGER NOT NULL DEFAULT 0 CHECK (score BETWEEN 0 AND 100),
  countedAsFree INTEGER NOT NULL
);
CREATE INDEX runByScenario ON scenarioRun (scenarioId);
CREATE TABLE feedbackItem (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('Bug', 'Feedback')),
  text TEXT NOT NULL,
  includeDevice INTEGER NOT NULL,
  device TEXT,
  status TEXT NOT NULL CHECK (status IN ('Queued', 'Sent', 'Failed')),
  createdAt TEXT NOT NULL
);
CREATE TABLE entitlement (
  productId TEXT PRIMARY KEY,
  active INTEGER NOT NULL,
  verifiedAt TEXT NOT NULL
);
`;
