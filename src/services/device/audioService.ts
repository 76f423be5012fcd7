import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';

import { NOISE_TRACK_NAMES } from '@/constants/noiseTracks';
import type { NoiseTrackId } from '@/types/rest';

import type { AudioLoop, AudioService, LoopStatus } from '../interfaces/audioService';

const TRACK_ASSETS: Record<NoiseTrackId, number> = {
  rain: require('../../../assets/audio/rain.wav'),
  fan: require('../../../assets/audio/fan.wav'),
  brownNoise: require('../../../assets/audio/brown_noise.wav'),
};
const TONE_ASSET: number = require('../../../assets/audio/tone.wav');

function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
}

/** A player that is still loading or buffering counts as playing. */
function toLoopStatus({ error, isLoaded, playing }: AudioStatus, player: AudioPlayer): LoopStatus {
  if (error) return 'failed';
  return isLoaded && !playing && player.paused ? 'paused' : 'playing';
}

async function startLoop(trackId: NoiseTrackId, onStatus: (status: LoopStatus) => void): Promise<AudioLoop> {
  await configureAudioSession();
  const player = createAudioPlayer(TRACK_ASSETS[trackId]);
  const subscription = player.addListener('playbackStatusUpdate', (status) => onStatus(toLoopStatus(status, player)));
  player.loop = true;
  // Android stops background playback after about three minutes unless the player owns the lock screen.
  player.setActiveForLockScreen(true, { title: NOISE_TRACK_NAMES[trackId], artist: 'Evenday' }, { isLiveStream: true });
  player.play();

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    setVolume(volume) {
      player.volume = volume;
    },
    getStatus: () => toLoopStatus(player.currentStatus, player),
    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}

export function createAudioService(): AudioService {
  let tonePlayer: AudioPlayer | null = null;

  return {
    startLoop,
    async playTone() {
      await configureAudioSession();
      tonePlayer ??= createAudioPlayer(TONE_ASSET);
      await tonePlayer.seekTo(0);
      tonePlayer.play();
    },
  };
}
