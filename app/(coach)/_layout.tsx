export { CoachGate as default } from '@/screens/shell/CoachGate';
