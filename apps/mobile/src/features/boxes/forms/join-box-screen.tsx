import type { ApiSchemas } from '@dayleaf/types';

import { useIsSignedIn } from '../../../infrastructure/session/session-hooks';
import { Banner } from '../../../shared/components/banner';
import { Button } from '../../../shared/components/button';
import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { useStringParam } from '../../../shared/navigation/use-string-param';
import { Sheet } from '../../../shared/sheet/sheet';
import { formatCount } from '../../../shared/text/format-count';
import { SignInPrompt } from '../../account/sign-in-prompt';
import { InviteCodeField } from '../../invite-codes/invite-code-field';
import { useInviteCodeForm } from '../../invite-codes/use-invite-code-form';
import { BOX_FULL_MESSAGE, describeBoxError } from '../box-messages';
import { useJoinBox, usePreviewBox } from '../box-mutations';
import { useBoxEntrySheet, type BoxEntrySheet } from './use-box-entry-sheet';

const TITLE = 'Join a box';

interface JoinConfirmationProps extends BoxEntrySheet {
  code: string;
  preview: ApiSchemas['BoxPreviewResponse'];
}

function JoinActions({ code, preview, sheet, openBox }: JoinConfirmationProps) {
  const { mutate: joinBox, isPending, error } = useJoinBox();
  if (preview.isMember) return <Button label="Open box" onPress={() => openBox(preview)} />;
  if (preview.isFull) return <Banner severity="warning" icon="people" message={BOX_FULL_MESSAGE} />;
  return (
    <>
      {error && <Banner severity="danger" icon="alert" message={describeBoxError(error)} />}
      <Button
        label="Join box"
        isBusy={isPending}
        onPress={() => joinBox(code, { onSuccess: openBox })}
      />
      <Button label="Not now" variant="neutral" onPress={sheet.close} />
    </>
  );
}

function JoinConfirmation(props: JoinConfirmationProps) {
  const { name, ownerName, memberCount, isMember } = props.preview;
  return (
    <Sheet
      controller={props.sheet}
      title={isMember ? `You’re in ${name}` : `Join ${name}?`}
      footer={<JoinActions {...props} />}
    >
      <ListGroup>
        <ListRow
          icon="people"
          title={`${ownerName}’s box`}
          subtitle={formatCount(memberCount, 'member')}
        />
        <ListRow
          icon="calendar"
          title="You’ll see earlier days too"
          subtitle="Anyone who joins later will see yours."
        />
        <ListRow
          icon="lock"
          title="Your journal stays private"
          subtitle="Members see only what you add to the box."
        />
      </ListGroup>
    </Sheet>
  );
}

function JoinBoxSheet({ linkCode }: { linkCode: string }) {
  const { sheet, openBox } = useBoxEntrySheet();
  const preview = usePreviewBox();
  const { code, field } = useInviteCodeForm(linkCode, preview, describeBoxError);

  if (!useIsSignedIn()) {
    return (
      <Sheet controller={sheet} title={TITLE}>
        <SignInPrompt isCompact message="Your invite will be waiting right here." />
      </Sheet>
    );
  }
  if (preview.data) {
    return <JoinConfirmation code={code} preview={preview.data} sheet={sheet} openBox={openBox} />;
  }
  return (
    <Sheet
      controller={sheet}
      title={TITLE}
      footer={<Button label="Continue" isBusy={preview.isPending} onPress={field.onSubmit} />}
    >
      <InviteCodeField {...field} />
    </Sheet>
  );
}

export default function JoinBoxScreen() {
  const linkCode = useStringParam('code');
  return <JoinBoxSheet key={linkCode} linkCode={linkCode} />;
}
