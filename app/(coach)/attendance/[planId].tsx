export { AttendanceScreen as default } from '@/screens/team/AttendanceScreen';
