export { CoachTabs as default } from '@/screens/shell/CoachTabs';
