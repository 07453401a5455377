/** Every query's key, in one place, so that no two collide. */
export const queryKeys = {
  feedback: ['feedback'],
  products: ['products'],
  scenarioRun: (id: string) => ['scenarioRun', id],
  unfinishedScenario: ['unfinishedScenario'],
  today: (date: string, level: string, dailyGoal: number) => ['today', date, level, dailyGoal],
  quiz: (id: string) => ['quiz', id],
  quizSetup: (protocolId: string, level: string) => ['quizSetup', protocolId, level],
  quizPreview: (sectionIds: string[], settings: object) => ['quizPreview', sectionIds, settings],
  quizResults: (id: string, date: string, level: string) => ['quizResults', id, date, level],
  progress: (scope: object, date: string) => ['progress', scope, date],
  standings: (scope: object, filter: object) => ['standings', scope, filter],
  sectionProgress: (sectionId: string, level: string) => ['sectionProgress', sectionId, level],
  streakMonth: (firstDate: string) => ['streakMonth', firstDate],
};
