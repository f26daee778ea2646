export { EnterCodeScreen as default } from '@/screens/share/EnterCodeScreen';
