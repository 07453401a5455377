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
  updatedAt TEXT NOT NULL
);
CREATE TABLE pageText (
  id TEXT PRIMARY KEY,
  protocolId TEXT NOT NULL REFERENCES protocol ON DELETE CASCADE,
  pageNumber INTEGER NOT NULL,
  text TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('Embedded', 'OCR')),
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
`;
