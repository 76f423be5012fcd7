import {
  AudioWaveformIcon,
  BedIcon,
  CloudRainIcon,
  FanIcon,
  FeatherIcon,
  HeartIcon,
  MoonStarIcon,
  SailboatIcon,
  WindIcon,
  type LucideIcon,
} from '@/components/ui/icons';
import type { NoiseTrackId, WindDownId } from '@/types/rest';

export const NOISE_TRACK_ICONS: Record<NoiseTrackId, LucideIcon> = {
  rain: CloudRainIcon,
  fan: FanIcon,
  brownNoise: AudioWaveformIcon,
};

export const WIND_DOWN_ICONS: Record<WindDownId, LucideIcon> = {
  slowBreathing: WindIcon,
  letTheDayGo: FeatherIcon,
  headToToe: BedIcon,
  backToSleep: MoonStarIcon,
  rideTheCraving: SailboatIcon,
  warmthAndEase: HeartIcon,
};
