import { removeWeightEntry, restoreWeightEntry } from '@/services/weight/recordWeight';
import { showToast } from '@/stores/toastStore';
import { setWeighInMessage } from '@/stores/weighInMessageStore';
import type { WeightEntry } from '@/types/weight';

import { useServiceMutation } from './useServiceMutation';

/** Returns a function that deletes an entry and offers to undo that. */
export function useRemoveWeightEntry(): (entry: WeightEntry) => void {
  const { mutate: restoreEntry } = useServiceMutation(restoreWeightEntry);
  return useServiceMutation(removeWeightEntry, {
    onSuccess: (_result, entry) => {
      setWeighInMessage(null);
      showToast({ message: 'Entry deleted', onUndo: () => restoreEntry(entry) });
    },
  }).mutate;
}
