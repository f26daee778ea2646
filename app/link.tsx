export { LinkScreen as default } from '@/screens/account/LinkScreen';
