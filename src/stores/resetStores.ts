import { useSheetStore } from './sheetStore';
import { dismissToast } from './toastStore';
import { setWeighInMessage } from './weighInMessageStore';

/** Returns all UI state to that of a fresh launch. */
export function resetStores(): void {
  useSheetStore.setState(useSheetStore.getInitialState());
  dismissToast();
  setWeighInMessage(null);
}
