export const libraryTables = `
CREATE TABLE protocol (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  agencyLabel TEXT,
  fileUri TEXT NOT NULL,
  pageCount INTEGER NOT NULL,
  fileHash TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL CHECK (status IN ('Draft', 'Processing', 'Ready', 'Failed')),
  errorMessage TEXT,
  isSample INTEGER NOT NULL DEFAULT 0,
  replacesId TEXT REFERENCES protocol ON DELETE SET NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  namedByUser INTEGER NOT NULL DEFAULT 0,
  -- Starts of the app that resumed reading and saved no page.
  idleResumes INTEGER NOT NULL DEFAULT 0
);
-- Pages that the reader has finished, kept only until the document is sectioned.
CREATE TABLE readPage (
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  pageNumber INTEGER NOT NULL,
  source TEXT NOT NULL,
  layout TEXT NOT NULL,
  PRIMARY KEY (protocolId, pageNumber)
);
CREATE TABLE pageText (
  id TEXT PRIMARY KEY,
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  pageNumber INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('Embedded', 'OCR')),
  text TEXT NOT NULL,
  UNIQUE (protocolId, pageNumber)
);
CREATE TABLE section (
  id TEXT PRIMARY KEY,
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  position INTEGER NOT NULL DEFAULT 0,
  title TEXT NOT NULL,
  extractedTitle TEXT NOT NULL,
  category TEXT NOT NULL CHECK (category IN ('Medication', 'Procedure', 'Policy', 'Treatment')),
  startPage INTEGER NOT NULL,
  endPage INTEGER NOT NULL,
  excluded INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX sectionByProtocol ON section (protocolId, position);
CREATE TABLE passage (
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  ordinal INTEGER NOT NULL,
  sectionId TEXT REFERENCES section ON DELETE CASCADE,
  page INTEGER NOT NULL,
  text TEXT NOT NULL,
  -- The rest of a Passage, as JSON.
  context TEXT NOT NULL,
  PRIMARY KEY (protocolId, ordinal)
) WITHOUT ROWID;
CREATE INDEX passageBySection ON passage (sectionId, ordinal);
CREATE TABLE finding (
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  kind TEXT NOT NULL,
  page INTEGER NOT NULL,
  detail TEXT NOT NULL
);
CREATE INDEX findingByProtocol ON finding (protocolId);
-- One row for a protocol that took an older edition's place.
CREATE TABLE edition (
  protocolId TEXT PRIMARY KEY REFERENCES protocol ON DELETE CASCADE,
  previousId TEXT NOT NULL,
  keptQuestions INTEGER NOT NULL,
  retiredQuestions INTEGER NOT NULL,
  -- Questions on what changed have been written.
  changesWritten INTEGER NOT NULL DEFAULT 0
);
CREATE TABLE editionChange (
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  kind TEXT NOT NULL,
  sectionId TEXT,
  sectionTitle TEXT NOT NULL,
  page INTEGER,
  passageOrdinal INTEGER,
  oldText TEXT,
  newText TEXT,
  oldScope TEXT,
  newScope TEXT
);
CREATE INDEX editionChangeByProtocol ON editionChange (protocolId);
`;
