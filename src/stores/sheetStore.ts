import { create } from 'zustand';

import type { WeightEntry } from '@/types/weight';

interface SheetState {
  sheetName: 'checkIn' | 'weighIn';
  isOpen: boolean;
  editedEntry: WeightEntry | null;
  /** Keys the sheet's form, so that every open starts from fresh values. */
  openCount: number;
}

export const useSheetStore = create<SheetState>(() => ({
  sheetName: 'checkIn',
  isOpen: false,
  editedEntry: null,
  openCount: 0,
}));

export function openSheet(sheetName: SheetState['sheetName'], editedEntry: WeightEntry | null = null): void {
  useSheetStore.setState(({ openCount }) => ({ sheetName, editedEntry, isOpen: true, openCount: openCount + 1 }));
}

export function closeSheet(): void {
  useSheetStore.setState({ isOpen: false });
}
