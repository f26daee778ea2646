export { UnsyncedScreen as default } from '@/screens/sync/UnsyncedScreen';
