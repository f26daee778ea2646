// One lazy chunk: Metro moves a dependency of two chunks, such as a parser, into the initial bundle.

export { attendanceCsv, rosterCsv } from '@/utils/export/csv';
export { writeCalendar } from '@/utils/export/ics';
export { readRoster } from '@/utils/import/roster/read-roster';
export { readSchedule } from '@/utils/import/schedule/read-schedule';
