import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device';
import type { Services } from '@/services/interfaces';
import type { Clock } from '@/services/interfaces/clock';

import { createBrowserServices } from './browser';
import { useDevSettings } from './devSettings';
import { createFakeBilling } from './fakes/fakeBilling';

const clock: Clock = { getNow: () => new Date(Date.now() + useDevSettings.getState().clockOffsetMs) };

export const devServices: Services = {
  ...createDeviceServices(),
  ...(Platform.OS === 'web' && createBrowserServices(clock)),
  clock,
  billing: createFakeBilling(clock, useDevSettings),
};
