export { CourseScreen as default } from '@/screens/learn/CourseScreen';
