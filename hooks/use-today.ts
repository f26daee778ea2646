import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDate } from '@/utils/wall-clock';

function onTimePassing(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  const wakeUps = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    wakeUps.remove();
  };
}

/** The device's date, which rolls over at midnight in an app that is left open. */
export function useToday(): string {
  return useSyncExternalStore(onTimePassing, () => localDate());
}

export function useHour(): number {
  return useSyncExternalStore(onTimePassing, () => new Date().getHours());
}
