import { Appearance } from 'react-native';

import type { Preferences } from '../preferences/preferences-store';

/** Sets the color scheme of the keyboard, pickers and other views that the system draws. */
export function setNativeAppearance(appearance: Preferences['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
}
