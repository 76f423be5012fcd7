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

/** A player that is still loading or buffering counts as playing. */
function toLoopStatus({ error, isLoaded, playing }: AudioStatus, player: AudioPlayer): LoopStatus {
  if (error) return 'failed';
  return isLoaded && !playing && player.paused ? 'paused' : 'playing';
}

export function createAudioService(): AudioService {
  const loopPlayers = new Set<AudioPlayer>();
  let tonePlayer: AudioPlayer | null = null;

  async function startLoop(trackId: NoiseTrackId, onStatus: (status: LoopStatus) => void): Promise<AudioLoop> {
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
    // Deactivating the session on iOS would resume another app's audio when the sleep timer ends.
    const player = createAudioPlayer(TRACK_ASSETS[trackId], { keepAudioSessionActive: true });
    const subscription = player.addListener('playbackStatusUpdate', (status) => onStatus(toLoopStatus(status, player)));
    loopPlayers.add(player);

    function releasePlayer(): void {
      loopPlayers.delete(player);
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    }

    try {
      player.loop = true;
      // Android stops background playback after about three minutes unless the player owns the lock screen.
      player.setActiveForLockScreen(
        true,
        { title: NOISE_TRACK_NAMES[trackId], artist: 'Evenday' },
        { isLiveStream: true },
      );
      player.play();
    } catch (error) {
      releasePlayer();
      throw error;
    }

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      setVolume(volume) {
        player.volume = volume;
      },
      getStatus: () => toLoopStatus(player.currentStatus, player),
      release: releasePlayer,
    };
  }

  async function playTone(): Promise<void> {
    // The mode is shared with a running loop. Without one, the tone leaves the user's own music playing.
    if (loopPlayers.size === 0) await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    tonePlayer ??= createAudioPlayer(TONE_ASSET);
    await tonePlayer.seekTo(0);
    tonePlayer.play();
  }

  return { startLoop, playTone };
}
