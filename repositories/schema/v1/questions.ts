export const questionTables = `
CREATE TABLE question (
  id TEXT PRIMARY KEY,
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  sectionId TEXT NOT NULL REFERENCES section ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('MCQ', 'TrueFalse')),
  stem TEXT NOT NULL,
  options TEXT NOT NULL,
  correctIndex INTEGER NOT NULL,
  explanation TEXT NOT NULL,
  sourcePage INTEGER NOT NULL,
  sourceQuote TEXT NOT NULL,
  writer TEXT NOT NULL,
  computed TEXT,
  factKey TEXT NOT NULL,
  passageOrdinal INTEGER NOT NULL,
  level TEXT,
  population TEXT NOT NULL,
  headings TEXT NOT NULL,
  boxes TEXT NOT NULL,
  generatedAt TEXT NOT NULL,
  flagged INTEGER NOT NULL DEFAULT 0,
  retired INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX questionByProtocol ON question (protocolId);
CREATE INDEX questionBySection ON question (sectionId);
CREATE TABLE fruitlessOffer (
  sectionId TEXT NOT NULL REFERENCES section ON DELETE CASCADE,
  passageOrdinal INTEGER NOT NULL,
  studyLevel TEXT NOT NULL,
  times INTEGER NOT NULL,
  PRIMARY KEY (sectionId, passageOrdinal, studyLevel)
);
CREATE TABLE skippedChunk (
  id TEXT PRIMARY KEY,
  sectionId TEXT NOT NULL REFERENCES section ON DELETE CASCADE,
  passageOrdinals TEXT NOT NULL,
  firstPage INTEGER NOT NULL,
  lastPage INTEGER NOT NULL,
  reason TEXT NOT NULL
);
CREATE TABLE begunSpread (
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  studyLevel TEXT NOT NULL,
  PRIMARY KEY (protocolId, studyLevel)
);
CREATE TABLE finishedSpread (
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  studyLevel TEXT NOT NULL,
  PRIMARY KEY (protocolId, studyLevel)
);
`;
