import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/AppRoot';
import { colors } from '@/constants/theme';

import { NotificationBanner } from './browser/NotificationBanner';
import { devServices } from './devServices';
import { useDevSettings } from './devSettings';
import { DevPanel } from './panel/DevPanel';

export function DevRoot(): ReactElement {
  const isPanelHidden = useDevSettings((settings) => settings.isPanelHidden);
  const [isAppMounted, setIsAppMounted] = useState(true);
  const [launchCount, setLaunchCount] = useState(0);

  /** Unmounts the app while change runs, so that the app then starts as it would after a launch. */
  async function relaunchAfter(change: () => void | Promise<void>): Promise<void> {
    setIsAppMounted(false);
    await change();
    setLaunchCount(launchCount + 1);
    setIsAppMounted(true);
  }

  return (
    <SafeAreaProvider style={styles.root}>
      <NotificationBanner />
      <View style={styles.app}>
        {isAppMounted ? (
          <AppRoot key={launchCount} services={devServices} />
        ) : (
          <ActivityIndicator color={colors.primary} />
        )}
      </View>
      {!isPanelHidden && isAppMounted && <DevPanel relaunchAfter={relaunchAfter} />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.backgroundDeep },
  app: { flex: 1, justifyContent: 'center' },
});
