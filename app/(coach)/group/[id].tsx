export { CoachGroupScreen as default } from '@/screens/team/CoachGroupScreen';
