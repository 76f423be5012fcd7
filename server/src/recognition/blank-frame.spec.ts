import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createCoveredLensJpeg,
  createFlatGraphicJpeg,
  createFlatJpeg,
  createPizzaJpeg,
} from '../../test/support/images.js';
import { isBlankFrame } from './blank-frame.js';
import { decodeModelInput } from './model-input.js';

describe('isBlankFrame', () => {
  it('is true for a flat colour', async () => {
    expect(isBlankFrame(await decodeModelInput(await createFlatJpeg('orange')))).toBe(true);
  });

  it('is true for a noisy gradient', async () => {
    expect(isBlankFrame(await decodeModelInput(await createCoveredLensJpeg()))).toBe(true);
  });

  it('is true for a shape on a uniform background', async () => {
    expect(isBlankFrame(await decodeModelInput(await createFlatGraphicJpeg()))).toBe(true);
  });

  it('is false for an underexposed, blurred meal', async () => {
    const photo = await sharp(await createPizzaJpeg())
      .linear(0.3)
      .blur(6)
      .toBuffer();

    expect(isBlankFrame(await decodeModelInput(photo))).toBe(false);
  });
});
