import { CHANNEL_COUNT, INPUT_BYTE_COUNT, INPUT_SIDE_PX, type ModelInput } from './model-input.js';

const EDGE_SPAN_PX = 5;
/** Above the difference that sensor noise or a lighting gradient produces across EDGE_SPAN_PX. */
const MIN_EDGE_CONTRAST = 20;
const MIN_EDGE_FRACTION = 0.001;

/** Returns true for a frame with almost no edges. The detector alone mistakes a flat red or orange frame for fruit. */
export function isBlankFrame(input: ModelInput): boolean {
  const verticalOffset = EDGE_SPAN_PX * INPUT_SIDE_PX * CHANNEL_COUNT;
  let edgeCount = 0;
  for (let index = verticalOffset; index < INPUT_BYTE_COUNT; index++) {
    if (Math.abs(input[index] - input[index - verticalOffset]) >= MIN_EDGE_CONTRAST) {
      edgeCount++;
    }
  }
  return edgeCount / INPUT_BYTE_COUNT < MIN_EDGE_FRACTION;
}
