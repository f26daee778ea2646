export { AppShell as default } from '@/screens/shell/AppShell';
export { CrashScreen as ErrorBoundary } from '@/screens/shell/CrashScreen';
