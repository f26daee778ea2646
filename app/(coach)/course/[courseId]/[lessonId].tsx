export { LessonScreen as default } from '@/screens/learn/LessonScreen';
