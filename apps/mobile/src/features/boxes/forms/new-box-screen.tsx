import { useIsSignedIn } from '../../../infrastructure/session/session-hooks';
import { Text } from '../../../shared/components/text';
import { Sheet } from '../../../shared/sheet/sheet';
import { SignInPrompt } from '../../account/sign-in-prompt';
import { MAX_MEMBER_COUNT } from '../box-members';
import { useCreateBox } from '../box-mutations';
import { BoxNameSheet } from './box-name-sheet';
import { useBoxEntrySheet } from './use-box-entry-sheet';

const TITLE = 'Start a box';

export default function NewBoxScreen() {
  const { sheet, openBox } = useBoxEntrySheet();
  const creation = useCreateBox();

  if (!useIsSignedIn()) {
    return (
      <Sheet controller={sheet} title={TITLE}>
        <SignInPrompt isCompact message="A box needs an account, so that others can join it." />
      </Sheet>
    );
  }
  return (
    <BoxNameSheet
      sheet={sheet}
      title={TITLE}
      submitLabel="Create box"
      savedName=""
      request={creation}
      onSubmit={(name) => creation.mutate(name, { onSuccess: openBox })}
    >
      <Text variant="label" color="textSecondary">
        You’ll get a code to invite up to {MAX_MEMBER_COUNT - 1} people.
      </Text>
    </BoxNameSheet>
  );
}
