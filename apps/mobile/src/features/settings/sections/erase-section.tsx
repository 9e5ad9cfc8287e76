import { router } from 'expo-router';

import { eraseJournal } from '../../../infrastructure/journal/erase-journal';
import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { showDialog, showToast } from '../../../shared/feedback/feedback';
import { useAccountMutation } from '../../account/account-queries';

/** For a journal without an account, whose only copy is on this device. */
export function EraseSection() {
  const eraseMutation = useAccountMutation(eraseJournal, {
    onError: () =>
      showToast({ severity: 'danger', message: 'Couldn’t erase everything. Try again.' }),
  });

  function handleErased(): void {
    router.dismissTo('/');
    showToast({ message: 'Your journal was erased.' });
  }

  async function confirmErasure(): Promise<void> {
    const selection = await showDialog({
      title: 'Erase your journal?',
      message:
        'Every day, photo and routine in Dayleaf will be removed from this phone. This can’t be undone.',
      icon: 'delete',
      severity: 'danger',
      actions: [
        { value: 'export', label: 'Export first', variant: 'secondary' },
        { value: 'erase', label: 'Erase everything', variant: 'danger' },
      ],
    });
    if (selection === 'export') router.push('/settings/export');
    if (selection === 'erase') eraseMutation.mutate(undefined, { onSuccess: handleErased });
  }

  return (
    <ListGroup>
      <ListRow
        icon="delete"
        title="Erase journal"
        isDestructive
        onPress={() => void confirmErasure()}
      />
    </ListGroup>
  );
}
