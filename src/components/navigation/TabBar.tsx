import { BlurView } from 'expo-blur';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { NowPlayingBar } from '@/components/rest/NowPlayingBar';
import { AppText } from '@/components/ui/AppText';
import { ChartLineIcon, DumbbellIcon, MoonIcon, SettingsIcon, SunIcon } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';
import { isPlaybackActive, usePlaybackStore } from '@/stores/playbackStore';

export const TABS = [
  { routeName: 'index', label: 'Today', icon: SunIcon },
  { routeName: 'progress', label: 'Progress', icon: ChartLineIcon },
  { routeName: 'train', label: 'Train', icon: DumbbellIcon },
  { routeName: 'rest', label: 'Rest', icon: MoonIcon },
  { routeName: 'settings', label: 'Settings', icon: SettingsIcon },
];

const PRELOAD_DELAY_MS = 2000;

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const hasPlayback = usePlaybackStore(isPlaybackActive);
  const activeRouteName = state.routes[state.index]?.name;

  // Progress has the heaviest first render, so it is mounted ahead of the first tap, once start-up is over.
  const preloadProgress = useEffectEvent(() => navigation.preload('progress'));
  useEffect(() => {
    const timeoutId = setTimeout(preloadProgress, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.bar} onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      {hasPlayback && activeRouteName !== 'rest' && <NowPlayingBar />}
      <View style={[styles.overlay, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ routeName, label, icon: Icon }) => {
            const isActive = routeName === activeRouteName;
            const color = isActive ? colors.primary : colors.textSecondary;
            return (
              <Touchable
                key={routeName}
                role={TAB_ROLE}
                aria-label={label}
                aria-selected={isActive}
                onPress={() => navigation.navigate(routeName)}
                style={styles.tab}
              >
                <View style={[styles.icon, isActive && styles.activeIcon]}>
                  <Icon size={22} color={color} />
                </View>
                <AppText variant="tab" color={color}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  overlay: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.tabBar },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  activeIcon: { backgroundColor: applyOpacity(colors.primary) },
});
