import { readFileSync } from 'node:fs';
import path from 'node:path';

import { applyCircularFilters, createHighPass } from './audio/filters';
import { measureLoudnessDb, measurePeakDb, measureRmsDb } from './audio/levels';
import { countSamples, SAMPLE_RATE_HZ, type Signal } from './audio/signal';

const AUDIO_DIRECTORY = path.join(__dirname, '..', 'assets', 'audio');
const LOOP_NAMES = ['rain', 'fan', 'brown_noise'];
const ASSET_NAMES = [...LOOP_NAMES, 'tone'];
const HEADER_BYTES = 44;
const PHONE_SPEAKER_FILTERS = [createHighPass(500)];

/** The loops have negligible energy above 15 kHz, whereas a discontinuity is broadband. */
const CLICK_DETECTION_FILTERS = Array.from({ length: 3 }, () => createHighPass(15_000));
const CLICK_THRESHOLD_DB = -85;

function readWav(assetName: string): Buffer {
  return readFileSync(path.join(AUDIO_DIRECTORY, `${assetName}.wav`));
}

function readSignal(assetName: string): Signal {
  const pcmSamples = new Int16Array(new Uint8Array(readWav(assetName)).buffer, HEADER_BYTES);
  return new Float64Array(pcmSamples).map((sample) => sample / 32_768);
}

/** Concatenates three copies of loop and returns a window of windowSeconds centred on each of the two boundaries. */
function extractBoundaryWindows(loop: Signal, windowSeconds: number): Signal[] {
  const playback = new Float64Array(loop.length * 3);
  [0, 1, 2].forEach((loopIndex) => playback.set(loop, loopIndex * loop.length));
  const radius = countSamples(windowSeconds / 2);
  return [loop.length, loop.length * 2].map((boundaryIndex) =>
    playback.slice(boundaryIndex - radius, boundaryIndex + radius),
  );
}

/** Returns the peak above 15 kHz in the central half of signal, which excludes the transients at its edges. */
function measureClickDb(signal: Signal): number {
  const filtered = applyCircularFilters(signal, CLICK_DETECTION_FILTERS);
  return measurePeakDb(filtered.slice(signal.length / 4, -signal.length / 4));
}

function computeRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

describe('audio assets', () => {
  it.each(ASSET_NAMES)('%s is a 16-bit mono PCM WAV file', (assetName) => {
    const wav = readWav(assetName);

    expect({
      container: wav.toString('ascii', 0, 4),
      format: wav.toString('ascii', 8, 12),
      formatTag: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      sampleRateHz: wav.readUInt32LE(24),
      bitsPerSample: wav.readUInt16LE(34),
      dataBytes: wav.readUInt32LE(40),
    }).toEqual({
      container: 'RIFF',
      format: 'WAVE',
      formatTag: 1,
      channelCount: 1,
      sampleRateHz: SAMPLE_RATE_HZ,
      bitsPerSample: 16,
      dataBytes: wav.length - HEADER_BYTES,
    });
  });

  it.each(ASSET_NAMES)('%s peaks below -3 dBFS', (assetName) => {
    expect(measurePeakDb(readSignal(assetName))).toBeLessThan(-3);
  });

  it('total less than 8 MB', () => {
    const totalBytes = ASSET_NAMES.reduce((sum, assetName) => sum + readWav(assetName).length, 0);

    expect(totalBytes).toBeLessThan(8_000_000);
  });
});

describe('noise loops', () => {
  it.each(LOOP_NAMES)('%s lasts at least 30 seconds', (loopName) => {
    expect(readSignal(loopName).length / SAMPLE_RATE_HZ).toBeGreaterThanOrEqual(30);
  });

  it('match in A-weighted loudness within 0.5 dB', () => {
    const levelsDb = LOOP_NAMES.map(readSignal).map(measureLoudnessDb);

    expect(computeRange(levelsDb)).toBeLessThan(0.5);
  });

  it('match in RMS level within 1 dB in the passband of a phone speaker', () => {
    const levelsDb = LOOP_NAMES.map(readSignal).map((loop) =>
      measureRmsDb(applyCircularFilters(loop, PHONE_SPEAKER_FILTERS)),
    );

    expect(computeRange(levelsDb)).toBeLessThan(1);
  });

  it.each(LOOP_NAMES)('three loops of %s have no gap or click', (loopName) => {
    const loop = readSignal(loopName);

    const boundaryLevelsDb = extractBoundaryWindows(loop, 0.01).map(measureRmsDb);
    const clickLevelsDb = extractBoundaryWindows(loop, 0.02).map(measureClickDb);

    expect(Math.min(...boundaryLevelsDb)).toBeGreaterThan(measureRmsDb(loop) - 4);
    expect(Math.max(...clickLevelsDb)).toBeLessThan(CLICK_THRESHOLD_DB);
  });
});

describe('tone', () => {
  it('lasts 2.5 seconds', () => {
    expect(readSignal('tone').length / SAMPLE_RATE_HZ).toBe(2.5);
  });

  it('stays below -50 dBFS in its first millisecond', () => {
    expect(measurePeakDb(readSignal('tone').slice(0, countSamples(0.001)))).toBeLessThan(-50);
  });

  it('stays below -60 dBFS in its last 50 milliseconds', () => {
    expect(measurePeakDb(readSignal('tone').slice(-countSamples(0.05)))).toBeLessThan(-60);
  });
});
