export { DesignerScreen as default } from '@/screens/drill/DesignerScreen';
