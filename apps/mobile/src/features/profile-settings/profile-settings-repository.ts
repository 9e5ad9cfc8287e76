import type { ProfileSettings } from '@dayleaf/types';

import type { Connection } from '../../infrastructure/database/database';
import { profileSettings } from '../../infrastructure/database/schema/journal';
import { PROFILE_SETTINGS_ID } from '../../infrastructure/journal/derived-ids';
import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import { DEFAULT_ROW_TIMESTAMP } from '../../infrastructure/journal/row-change';
import { profileSettingsColumns } from '../../infrastructure/journal/row-selection';

export type ProfileSettingsEdits = Partial<
  Pick<ProfileSettings, 'defaultCurrency' | 'reminderTime'>
>;

export const DEFAULT_PROFILE_SETTINGS: ProfileSettings = {
  id: PROFILE_SETTINGS_ID,
  defaultCurrency: null,
  reminderTime: null,
  updatedAt: DEFAULT_ROW_TIMESTAMP,
};

export async function getProfileSettings(connection: Connection): Promise<ProfileSettings> {
  const [settings] = await connection.select(profileSettingsColumns).from(profileSettings);
  return settings ?? DEFAULT_PROFILE_SETTINGS;
}

export async function updateProfileSettings(
  writer: JournalWriter,
  edits: ProfileSettingsEdits,
): Promise<void> {
  const before = await getProfileSettings(writer.connection);
  const after = { ...before, ...edits, updatedAt: writer.timestamp };
  await writer.applyChanges([{ entityType: 'profileSettings', before, after }]);
}
