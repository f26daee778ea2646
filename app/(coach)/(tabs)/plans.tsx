export { PlansScreen as default } from '@/screens/plan/PlansScreen';
