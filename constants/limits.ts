export const LIMITS = {
  titleLength: 200,
  noteLength: 2000,
  labelLength: 40,
  listItems: 30,
  blocksPerPlan: 60,
  blockMinutes: 120,
  planMinutes: 600,
  minStations: 2,
  maxStations: 6,
  players: 200,
  stepsPerDrill: 12,
  objectsPerStep: 40,
  linesPerStep: 30,
  pointsPerLine: 20,
  athletesPerGroup: 1000,
  rosterGroupsPerPlan: 30,
  coachesPerGroup: 20,
  athletesPerImport: 500,
  eventsPerImport: 2000,
  fileBytes: 2 * 1024 * 1024,
  recordsPerEdit: 100,
  editsPerCommit: 200,
} as const;

/** Stamped on every stored record, queued edit and export file. */
export const FORMAT_VERSION = 1;
