import type { Preferences } from '../../infrastructure/preferences/preferences-store';

export const APPEARANCE_LABELS: Record<Preferences['appearance'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};
