import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { ErrorScreen } from '@/components/navigation/ErrorScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/theme';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useProfileQuery } from '@/hooks/useProfile';

void SplashScreen.preventAutoHideAsync();

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const queryErrors = useQueryErrorResetBoundary();

  useEffect(() => SplashScreen.hide(), []);

  function handleRetry(): void {
    queryErrors.reset();
    void retry();
  }

  return (
    <ErrorScreen
      title="Something went wrong"
      message="Everything you’ve saved is still on this phone."
      technicalDetail={error.message}
      actionLabel="Try again"
      onAction={handleRetry}
    />
  );
}

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const { data: profile, error, isLoadingError, isPending, refetch } = useProfileQuery();
  const isReady = areFontsReady && !isPending;
  const hasProfile = Boolean(profile);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (isLoadingError) {
    return (
      <ErrorScreen
        title="Your plan didn’t open"
        message="Nothing has been changed or deleted. Check that your phone has free space and that Evenday is up to date."
        technicalDetail={error.message}
        actionLabel="Try again"
        onAction={refetch}
      />
    );
  }

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="onboarding/index" />
          <Stack.Screen name="onboarding/questions" options={{ animation: 'default', gestureEnabled: false }} />
        </Stack.Protected>
      </Stack>

      <ToastHost />
    </ThemeProvider>
  );
}
