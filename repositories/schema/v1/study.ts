export const studyTables = ``;
