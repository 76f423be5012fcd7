import sharp from 'sharp';

export const INPUT_SIDE_PX = 300;
export const CHANNEL_COUNT = 3;
export const INPUT_SHAPE = [1, INPUT_SIDE_PX, INPUT_SIDE_PX, CHANNEL_COUNT];
export const INPUT_BYTE_COUNT = INPUT_SIDE_PX * INPUT_SIDE_PX * CHANNEL_COUNT;

/** Interleaved 8-bit sRGB pixels in INPUT_SHAPE. */
export type ModelInput = Uint8Array;

// The libvips operation cache would keep recent photos in memory after their requests end.
sharp.cache(false);

/** Decodes image and stretches it to the model's square input, so that no part of the plate is cropped. */
export function decodeModelInput(image: Buffer): Promise<ModelInput> {
  return sharp(image)
    .autoOrient()
    .resize(INPUT_SIDE_PX, INPUT_SIDE_PX, { fit: 'fill' })
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer();
}
