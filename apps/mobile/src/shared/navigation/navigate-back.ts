import { router } from 'expo-router';

/** Closes the current screen. A screen that a link opened may have no history, so it opens Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
