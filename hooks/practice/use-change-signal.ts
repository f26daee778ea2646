import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef } from 'react';
import { maySignal } from '@/hooks/practice/may-signal';

/** A haptic and a chime at each new `moment` but null. The chime plays over the coach's music, even on silent. */
export function useChangeSignal(moment: string | null, isMuted: boolean): void {
  const player = useAudioPlayer(require('@/assets/sounds/change.wav'));
  const signaled = useRef(moment);

  async function chime(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    await player.seekTo(0);
    player.play();
  }

  // The countdown goes on, with or without a motor or a speaker.
  const signal = useEffectEvent(() =>
    Promise.allSettled([notificationAsync(NotificationFeedbackType.Warning), isMuted || chime()]),
  );

  useEffect(() => {
    if (moment !== null && moment !== signaled.current && maySignal()) void signal();
    signaled.current = moment;
  }, [moment]);
}
