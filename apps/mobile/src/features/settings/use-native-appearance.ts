import { useLayoutEffect } from 'react';

import { usePreferences } from '../../infrastructure/preferences/preferences-store';
import { useServices } from '../../infrastructure/services';

/** Applies the chosen appearance to the views that the system draws. */
export function useNativeAppearance(): void {
  const { setNativeAppearance } = useServices();
  const appearance = usePreferences((preferences) => preferences.appearance);
  useLayoutEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);
}
