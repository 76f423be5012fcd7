import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device';
import type { Services } from '@/services/interfaces';
import type { Clock } from '@/services/interfaces/clock';
import { createHttpMealClient } from '@/services/meals/httpMealClient';

import { createBrowserServices } from './browser';
import { getMealServerUrl, useDevSettings } from './devSettings';
import { createFakeBilling } from './fakes/fakeBilling';

const clock: Clock = { getNow: () => new Date(Date.now() + useDevSettings.getState().clockOffsetMs) };

// A phone reaches the server on the computer that serves the bundle.
const bundlerHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const devServices: Services = {
  ...createDeviceServices(),
  clock,
  billing: createFakeBilling(clock, useDevSettings),
  mealClient: createHttpMealClient({ getBaseUrl: () => getMealServerUrl(bundlerHostname) }),
  ...(Platform.OS === 'web' && createBrowserServices(clock)),
};
