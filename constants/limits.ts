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
  groupsPerCoach: 30,
  wrongCodesPerHour: 20,
  shareCodeDays: 14,
  datesPerTeamPage: 100,
  athletesPerImport: 500,
  eventsPerImport: 2000,
  practicesPerSeries: 400,
  fileBytes: 2 * 1024 * 1024,
  recordBytes: 900_000,
  recordsPerEdit: 100,
  editsPerCommit: 200,
  /** One for each record change, and one for each edit's receipt. */
  writesPerCommit: 450,
  /** As JSON. Firestore's encoding is up to twice as large, and a request holds 10 MiB. */
  editBytes: 5_000_000,
  /** As JSON. A commit takes no further edit past this size. */
  commitBytes: 2_000_000,
} as const;

/** Stamped on every stored record, queued edit and export file. */
export const FORMAT_VERSION = 1;
