/** Wording that the product promises word for word. */
export const MESSAGES = {
  generationFailed: "Couldn't generate — try again",
  dailyLimit: 'Daily AI limit reached',
  offline: "You're offline",
  noLongerShared: 'This plan is no longer shared.',
  attendanceOff: 'Attendance not enabled',
  updatedByAnother: 'Updated by another coach',
} as const;
