import { stopPlayback, usePlaybackStore } from './playbackStore';
import { useSheetStore } from './sheetStore';
import { dismissToast } from './toastStore';
import { setWeighInMessage } from './weighInMessageStore';

/** Returns all UI state to that of a fresh launch. */
export function resetStores(): void {
  useSheetStore.setState(useSheetStore.getInitialState());
  stopPlayback();
  usePlaybackStore.setState(({ stopCount }) => ({ ...usePlaybackStore.getInitialState(), stopCount }));
  dismissToast();
  setWeighInMessage(null);
}
