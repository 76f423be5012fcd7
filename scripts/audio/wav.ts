import { Buffer } from 'node:buffer';

import { measurePeakDb } from './levels';
import { SAMPLE_RATE_HZ, type Signal } from './signal';

const HEADER_BYTES = 44;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BITS_PER_SAMPLE = 16;
const BYTES_PER_SAMPLE = BITS_PER_SAMPLE / 8;
const INT16_MAX = 32_767;

/** Encodes signal as a 16-bit mono PCM WAV file. Throws when a sample exceeds full scale. */
export function encodeWav(signal: Signal): Buffer {
  const peakDb = measurePeakDb(signal);
  if (peakDb > 0) {
    throw new RangeError(`signal peak is ${peakDb.toFixed(2)} dBFS; expected at most 0 dBFS`);
  }

  const dataBytes = signal.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_BYTES + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - CHUNK_HEADER_BYTES, 4);
  buffer.write('WAVE', 8);
  buffer.write('fmt ', 12);
  buffer.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  buffer.writeUInt16LE(PCM_FORMAT_TAG, 20);
  buffer.writeUInt16LE(CHANNEL_COUNT, 22);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * CHANNEL_COUNT * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(CHANNEL_COUNT * BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BITS_PER_SAMPLE, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);
  signal.forEach((sample, index) => {
    buffer.writeInt16LE(Math.round(sample * INT16_MAX), HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return buffer;
}
