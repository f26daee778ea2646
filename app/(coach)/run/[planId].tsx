export { RunScreen as default } from '@/screens/practice/RunScreen';
