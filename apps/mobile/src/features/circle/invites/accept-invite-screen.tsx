import { router } from 'expo-router';
import { useRef } from 'react';

import { useIsSignedIn } from '../../../infrastructure/session/session-hooks';
import { Avatar } from '../../../shared/components/avatar';
import { Button } from '../../../shared/components/button';
import { FieldError } from '../../../shared/components/field-error';
import { IconBadge } from '../../../shared/components/icon-badge';
import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { showToast } from '../../../shared/feedback/feedback';
import { playHaptic } from '../../../shared/feedback/haptics';
import { navigateBack } from '../../../shared/navigation/navigate-back';
import { useStringParam } from '../../../shared/navigation/use-string-param';
import { Sheet } from '../../../shared/sheet/sheet';
import { useSheetController } from '../../../shared/sheet/use-sheet-controller';
import { SignInPrompt } from '../../account/sign-in-prompt';
import { InviteCodeField } from '../../invite-codes/invite-code-field';
import { useInviteCodeForm } from '../../invite-codes/use-invite-code-form';
import type { InviterResponse } from '../circle-types';
import { describeInviteError } from './invite-messages';
import { useAcceptInvite, usePreviewInvite } from './invite-queries';

/** A longer `displayName` would be truncated in the sheet's title. */
const MAX_TITLE_NAME_LENGTH = 18;

function AcceptInviteSheet({ linkCode }: { linkCode: string }) {
  const isSignedIn = useIsSignedIn();
  const isAcceptedRef = useRef(false);
  const sheet = useSheetController(() => {
    if (isAcceptedRef.current) router.dismissTo('/circle?segment=friends');
    else navigateBack();
  });
  const preview = usePreviewInvite();
  const acceptance = useAcceptInvite();
  const { code, field } = useInviteCodeForm(linkCode, preview, describeInviteError);

  function finishAcceptance({ inviter }: InviterResponse): void {
    isAcceptedRef.current = true;
    playHaptic('success');
    showToast({ message: `You and ${inviter.displayName} are now friends.` });
    sheet.close();
  }

  if (!isSignedIn) {
    return (
      <Sheet controller={sheet} title="You’re invited">
        <SignInPrompt isCompact message="Your invite will be waiting right here." />
      </Sheet>
    );
  }
  if (preview.data) {
    const { id, displayName } = preview.data.inviter;
    const possessive = displayName.length > MAX_TITLE_NAME_LENGTH ? 'their' : `${displayName}’s`;
    return (
      <Sheet
        controller={sheet}
        title={`Join ${possessive} circle?`}
        footer={
          <>
            <FieldError
              message={acceptance.error ? describeInviteError(acceptance.error) : undefined}
            />
            <Button
              label="Accept"
              isBusy={acceptance.isPending}
              onPress={() => acceptance.mutate(code, { onSuccess: finishAcceptance })}
            />
            <Button label="Not now" variant="neutral" onPress={sheet.close} />
          </>
        }
      >
        <ListGroup>
          <ListRow
            leading={<Avatar userId={id} displayName={displayName} size={40} />}
            title={displayName}
            subtitle="Invited you"
          />
          <ListRow
            leading={<IconBadge icon="lock" />}
            title="Your journal stays private"
            subtitle="You’ll each see only the days that the other chooses to share."
          />
        </ListGroup>
      </Sheet>
    );
  }
  return (
    <Sheet
      controller={sheet}
      title="A friend’s code"
      footer={<Button label="Continue" isBusy={preview.isPending} onPress={field.onSubmit} />}
    >
      <InviteCodeField {...field} />
    </Sheet>
  );
}

export default function AcceptInviteScreen() {
  const linkCode = useStringParam('code');
  return <AcceptInviteSheet key={linkCode} linkCode={linkCode} />;
}
