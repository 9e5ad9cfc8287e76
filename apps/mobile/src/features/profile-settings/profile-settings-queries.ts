import type { ProfileSettings } from '@dayleaf/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useJournalMutation, useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import {
  getProfileSettings,
  updateProfileSettings,
  type ProfileSettingsEdits,
} from './profile-settings-repository';

export function useProfileSettings(): UseQueryResult<ProfileSettings> {
  return useJournalQuery({ queryKey: ['profile-settings'], read: getProfileSettings });
}

export function useUpdateProfileSettings(): UseMutationResult<void, Error, ProfileSettingsEdits> {
  return useJournalMutation(updateProfileSettings);
}

/** The chosen currency, or else the region's. Undefined until the settings have been read. */
export function useDefaultCurrency(): string | undefined {
  const { data: settings } = useProfileSettings();
  const { currencyCode } = useDeviceLocale();
  return settings && (settings.defaultCurrency ?? currencyCode);
}
