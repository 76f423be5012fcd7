import { useSheetStore } from './sheetStore';
import { dismissToast } from './toastStore';

/** Returns all UI state to that of a fresh launch. */
export function resetStores(): void {
  useSheetStore.setState(useSheetStore.getInitialState());
  dismissToast();
}
