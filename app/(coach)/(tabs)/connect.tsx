export { ConnectScreen as default } from '@/screens/team/ConnectScreen';
