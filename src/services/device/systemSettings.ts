import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from '../interfaces/systemSettings';

const ANDROID_12_API_LEVEL = 31;

export function createSystemSettings(): SystemSettings {
  const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    openAppSettings: () => openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
