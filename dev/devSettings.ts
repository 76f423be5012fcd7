import Constants from 'expo-constants';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { INITIAL_FAKE_STORE_STATE, type FakeStoreState } from './fakes/fakeBilling';

export interface DevSettings extends FakeStoreState {
  clockOffsetMs: number;
  isPanelHidden: boolean;
  /** The port and base path of the meal server, on the computer that serves the app. */
  mealServerAddress: string;
  notificationPermission: 'granted' | 'denied';
}

const REAL_SERVER_ADDRESS = `:${Constants.expoConfig?.extra?.serverPort}`;

export const MEAL_SERVER_ADDRESSES = [
  REAL_SERVER_ADDRESS,
  ':3001/food',
  ':3001/noFood',
  ':3001/error',
  ':3001/delayed',
];

const INITIAL_DEV_SETTINGS: DevSettings = {
  mealServerAddress: REAL_SERVER_ADDRESS,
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

export function getMealServerUrl(hostname: string): string {
  return `http://${hostname}${useDevSettings.getState().mealServerAddress}`;
}
