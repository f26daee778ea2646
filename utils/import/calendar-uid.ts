/** An event's UID in exports and feeds. The importer knows it too, so an export read back adds nothing. */
export function calendarUid(eventId: string): string {
  return `${eventId}@drillwright`;
}
