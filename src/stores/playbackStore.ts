import { create } from 'zustand';

import { computeDeadlineMs, getFadeVolume, hasDeadlinePassed } from '@/domain/rest/sleepTimer';
import type { Services } from '@/services/interfaces';
import type { AudioLoop, LoopStatus } from '@/services/interfaces/audioService';
import type { Clock } from '@/services/interfaces/clock';
import type { NoiseTrackId } from '@/types/rest';

export interface PlaybackState {
  status: LoopStatus | 'stopped';
  trackId: NoiseTrackId;
  timerMinutes: number | null;
  deadlineMs: number | null;
  loop: AudioLoop | null;
  /** Changes on every stop, so that a loop that starts after its stop is released. */
  stopCount: number;
}

export const usePlaybackStore = create<PlaybackState>(() => ({
  status: 'stopped',
  trackId: 'rain',
  timerMinutes: 30,
  deadlineMs: null,
  loop: null,
  stopCount: 0,
}));

const { getState, setState } = usePlaybackStore;

export function isPlaybackActive({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'paused';
}

export function stopPlayback(status: 'stopped' | 'failed' = 'stopped'): void {
  const { loop, stopCount } = getState();
  setState({ status, deadlineMs: null, loop: null, stopCount: stopCount + 1 });
  loop?.release();
}

/** iOS throws when it cannot activate the audio session, as during a call. */
function resumeLoop(loop: AudioLoop): void {
  try {
    loop.play();
    setState({ status: 'playing' });
  } catch {
    stopPlayback('failed');
  }
}

/** Status events drive the fade and the stop, because Android suspends JS timers while the phone is locked. */
function applyLoopStatus(clock: Clock, status: LoopStatus): void {
  const { deadlineMs, loop } = getState();
  const nowMs = clock.getNow().getTime();
  if (status === 'failed') return stopPlayback('failed');
  if (hasDeadlinePassed(deadlineMs, nowMs)) return stopPlayback();

  loop?.setVolume(getFadeVolume(deadlineMs, nowMs));
  if (!loop || status === getState().status) return;
  // Android's lock-screen button resumes without audio focus, which only play() requests.
  if (status === 'playing') resumeLoop(loop);
  else setState({ status });
}

/** Reads the player's status, for when no event arrives: on foreground, and while paused. */
export function refreshPlayback(clock: Clock): void {
  const { loop } = getState();
  if (loop) applyLoopStatus(clock, loop.getStatus());
}

/** Changing the track during playback keeps the running timer. */
export async function playTrack({ audio, clock }: Services, trackId: NoiseTrackId): Promise<void> {
  const previousState = getState();
  stopPlayback();
  const deadlineMs =
    previousState.status === 'playing'
      ? previousState.deadlineMs
      : computeDeadlineMs(previousState.timerMinutes, clock.getNow().getTime());
  setState({ status: 'playing', trackId, deadlineMs });

  const { stopCount } = getState();
  try {
    const loop = await audio.startLoop(trackId, (status) => applyLoopStatus(clock, status));
    if (stopCount === getState().stopCount) setState({ loop });
    else loop.release();
  } catch {
    stopPlayback('failed');
  }
}

export function togglePlayback(services: Services): void {
  const { status, loop, trackId } = getState();
  if (!loop) {
    void playTrack(services, trackId);
  } else if (status === 'playing') {
    loop.pause();
    setState({ status: 'paused' });
  } else {
    resumeLoop(loop);
  }
}

export function selectTimer(clock: Clock, timerMinutes: number | null): void {
  const deadlineMs = isPlaybackActive(getState()) ? computeDeadlineMs(timerMinutes, clock.getNow().getTime()) : null;
  setState({ timerMinutes, deadlineMs });
}
