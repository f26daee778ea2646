export { WrapUpScreen as default } from '@/screens/practice/WrapUpScreen';
