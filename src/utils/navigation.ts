import { router } from 'expo-router';

/** Falls back to Today for a screen that was opened directly and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
