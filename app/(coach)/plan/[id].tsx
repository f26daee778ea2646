export { PlanEditorScreen as default } from '@/screens/plan/PlanEditorScreen';
