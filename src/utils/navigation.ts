import { router } from 'expo-router';

/** Falls back to Today for a screen that was opened directly and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes the screens above the tabs, and selects the tab at path. */
export function navigateToTab(path: '/' | '/progress' | '/train' | '/rest'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
