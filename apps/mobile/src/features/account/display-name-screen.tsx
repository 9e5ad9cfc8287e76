import { TEXT_LIMITS } from '@dayleaf/types';

import { describeApiError } from '../../infrastructure/api/api-error';
import { useAccount } from '../../infrastructure/session/session-hooks';
import { TodayRedirect } from '../../shared/navigation/today-redirect';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { NameSheet } from '../name-sheet/name-sheet';
import { useUpdateDisplayName } from './profile-queries';

function DisplayNameSheet({ savedName }: { savedName: string }) {
  const sheet = useSheetController();
  const update = useUpdateDisplayName();

  return (
    <NameSheet
      sheet={sheet}
      title="Your name"
      field={{ label: 'Display name', icon: 'person', autoComplete: 'name' }}
      savedName={savedName}
      maxLength={TEXT_LIMITS.displayName}
      request={update}
      describeError={describeApiError}
      onSubmit={(name) => update.mutate(name, { onSuccess: sheet.close })}
    />
  );
}

export default function DisplayNameScreen() {
  const account = useAccount();
  return account ? <DisplayNameSheet savedName={account.displayName} /> : <TodayRedirect />;
}
