export { SeasonScreen as default } from '@/screens/season/SeasonScreen';
