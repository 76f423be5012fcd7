import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { INITIAL_FAKE_STORE_STATE, type FakeStoreState } from './fakes/fakeBilling';

export interface DevSettings extends FakeStoreState {
  clockOffsetMs: number;
  isPanelHidden: boolean;
  notificationPermission: 'granted' | 'denied';
}

const INITIAL_DEV_SETTINGS: DevSettings = {
  ...INITIAL_FAKE_STORE_STATE,
  clockOffsetMs: 0,
  isPanelHidden: false,
  notificationPermission: 'granted',
};

const phoneStorage: StateStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};

export const useDevSettings = create<DevSettings>()(
  persist(() => INITIAL_DEV_SETTINGS, {
    name: 'evenday-dev-settings',
    storage: createJSONStorage(() => (Platform.OS === 'web' ? localStorage : phoneStorage)),
  }),
);
