import type { NoiseTrackId } from '@/types/rest';

export type LoopStatus = 'playing' | 'paused' | 'failed';

export interface AudioLoop {
  play(): void;
  pause(): void;
  setVolume(volume: number): void;
  getStatus(): LoopStatus;
  release(): void;
}

export interface AudioService {
  /**
   * Starts looping a track, with lock-screen controls. Native code calls onStatus about twice a second during
   * playback, also while the phone is locked and JS timers are suspended.
   */
  startLoop(trackId: NoiseTrackId, onStatus: (status: LoopStatus) => void): Promise<AudioLoop>;
  playTone(): Promise<void>;
}
