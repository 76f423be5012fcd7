import type { NoiseTrackId } from '@/types/rest';

export const NOISE_TRACK_NAMES: Record<NoiseTrackId, string> = { rain: 'Rain', fan: 'Fan', brownNoise: 'Brown noise' };
