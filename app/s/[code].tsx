export { SharedPlanScreen as default } from '@/screens/share/SharedPlanScreen';
