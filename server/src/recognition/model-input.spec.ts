import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createFlatJpeg } from '../../test/support/images.js';
import { decodeModelInput, INPUT_BYTE_COUNT } from './model-input.js';

describe('decodeModelInput', () => {
  it.each(['srgb', 'b-w', 'cmyk'])('returns three channels for colourspace %s', async (colourspace) => {
    const photo = await sharp(await createFlatJpeg('orange'))
      .toColourspace(colourspace)
      .toBuffer();

    expect(await decodeModelInput(photo)).toHaveLength(INPUT_BYTE_COUNT);
  });

  it('applies the EXIF orientation', async () => {
    const upsideDownPhoto = await sharp(await createFlatJpeg('white'))
      .extend({ top: 100, background: 'black' })
      .withMetadata({ orientation: 3 })
      .toBuffer();

    const [topLeftRed] = await decodeModelInput(upsideDownPhoto);

    expect(topLeftRed).toBe(255);
  });
});
