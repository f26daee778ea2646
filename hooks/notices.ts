import Toast from 'react-native-toast-message';
import type { Notice } from '@/types/notice';

const SHORT_MS = 3000;
const LONG_MS = 7000;
const SHEET_CLOSE_MS = 50;

function show(notice: Notice): void {
  const visibilityTime = notice.isError || notice.action ? LONG_MS : SHORT_MS;
  // A toast goes to the top sheet, and would vanish with one that is just closing.
  setTimeout(() => Toast.show({ type: 'notice', props: notice, visibilityTime }), SHEET_CLOSE_MS);
}

export function showNotice(message: string, action?: Notice['action']): void {
  show({ message, isError: false, action });
}

export function showUndo(message: string, undo: () => void): void {
  showNotice(message, { label: 'Undo', onPress: undo });
}

export function showError(message: string): void {
  show({ message, isError: true });
}
