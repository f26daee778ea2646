export const AI_LIMITS = {
  /** For each coach, shared by the three functions. */
  requestsPerDay: 30,
  /** Just short of the app's own 30 seconds. */
  modelTimeoutMs: 29_000,
  minMinutes: 10,
  maxMinutes: 180,
  blocksPerDraft: 24,
  /** Every name has to be read before it can be kept from the model. */
  athletesPerRoster: 5000,
} as const;
