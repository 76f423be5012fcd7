/** Writes the WAV files in assets/audio. The output is deterministic. Usage: npx tsx scripts/generateAudio.ts */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { synthesizeBrownNoise } from './audio/brownNoise';
import { synthesizeFan } from './audio/fan';
import { measurePeakDb, normalizeLoudness } from './audio/levels';
import { synthesizeRain } from './audio/rain';
import { synthesizeTone } from './audio/tone';
import { encodeWav } from './audio/wav';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'audio');
const LOOP_LOUDNESS_DB = -25;
const TONE_LOUDNESS_DB = -28;

const AUDIO_ASSETS = [
  { fileName: 'rain.wav', synthesizeSignal: synthesizeRain, loudnessDb: LOOP_LOUDNESS_DB },
  { fileName: 'fan.wav', synthesizeSignal: synthesizeFan, loudnessDb: LOOP_LOUDNESS_DB },
  { fileName: 'brown_noise.wav', synthesizeSignal: synthesizeBrownNoise, loudnessDb: LOOP_LOUDNESS_DB },
  { fileName: 'tone.wav', synthesizeSignal: synthesizeTone, loudnessDb: TONE_LOUDNESS_DB },
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const { fileName, synthesizeSignal, loudnessDb } of AUDIO_ASSETS) {
  const signal = normalizeLoudness(synthesizeSignal(), loudnessDb);
  const wavBuffer = encodeWav(signal);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), wavBuffer);
  console.log(`${fileName}: ${wavBuffer.length} bytes, peak ${measurePeakDb(signal).toFixed(1)} dBFS`);
}
