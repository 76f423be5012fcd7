import { CHANNEL_COUNT, INPUT_BYTE_COUNT, INPUT_SIDE_PX, type ModelInput } from './model-input.js';

const EDGE_SPAN_PX = 5;
/** Above the difference that sensor noise or a lighting gradient produces across EDGE_SPAN_PX. */
const MIN_EDGE_CONTRAST = 20;
const MIN_EDGE_FRACTION = 0.001;

const TEXTURE_SPAN_PX = 1;
const MIN_TEXTURE_CONTRAST = 2;
/** The least textured of the labelled food photos has a fraction of 0.09. */
const MIN_TEXTURE_FRACTION = 0.07;

/** Returns the fraction of values that differ by at least minContrast from the value spanPx rows above. */
function measureContrastFraction(input: ModelInput, spanPx: number, minContrast: number): number {
  const verticalOffset = spanPx * INPUT_SIDE_PX * CHANNEL_COUNT;
  let contrastCount = 0;
  for (let index = verticalOffset; index < INPUT_BYTE_COUNT; index++) {
    if (Math.abs(input[index] - input[index - verticalOffset]) >= minContrast) {
      contrastCount++;
    }
  }
  return contrastCount / INPUT_BYTE_COUNT;
}

/**
 * Returns true for a frame with almost no edges or almost no texture. The detector alone mistakes a flat orange frame,
 * or a green shape on a uniform background, for fruit.
 */
export function isBlankFrame(input: ModelInput): boolean {
  return (
    measureContrastFraction(input, EDGE_SPAN_PX, MIN_EDGE_CONTRAST) < MIN_EDGE_FRACTION ||
    measureContrastFraction(input, TEXTURE_SPAN_PX, MIN_TEXTURE_CONTRAST) < MIN_TEXTURE_FRACTION
  );
}
