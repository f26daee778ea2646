export { DrillLibraryScreen as default } from '@/screens/drill/DrillLibraryScreen';
