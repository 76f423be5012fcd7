import { create } from 'zustand';

/** The sentence that Progress shows after a weight is saved. */
export const useWeighInMessageStore = create<{ message: string | null }>(() => ({ message: null }));

export function setWeighInMessage(message: string | null): void {
  useWeighInMessageStore.setState({ message });
}
