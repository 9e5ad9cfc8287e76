import { userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '../../../test/render-app';
import { renderAppWithRoutine } from '../../../test/render-app-with-routine';

async function typeName(text) {
  await fireEvent.changeText(await screen.findByLabelText('Routine name'), text);
}

describe('Routines', () => {
  beforeEach(() => renderAppWithRoutine('Stretch', '/settings/routines'));

  it('adds a new routine to today’s checklist', async () => {
    await pressButton('Add a routine');
    await typeName('Read');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Read, Every day' });

    await pressButton('Back');

    expect(await screen.findByRole('checkbox', { name: 'Read' })).not.toBeChecked();
  });

  it('renames a routine', async () => {
    await pressButton('Stretch, Every day');

    await typeName('Yoga');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Yoga, Every day' })).toBeOnTheScreen();
    expect(screen.queryByText('Stretch')).toBeNull();
  });

  it('pauses a routine', async () => {
    await userEvent.press(await screen.findByRole('switch', { name: 'Repeat Stretch' }));

    expect(await screen.findByRole('button', { name: 'Stretch, Paused' })).toBeOnTheScreen();
  });

  it('deletes a routine without asking to save its edited name', async () => {
    await pressButton('Stretch, Every day');
    await typeName('Yoga');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('Small things, every day')).toBeOnTheScreen();
    expect(screen.queryByText('Save your changes?')).toBeNull();
  });

  it.each([
    ['Close', () => pressButton('Close')],
    ['a back navigation', () => act(() => router.back())],
  ])('asks before %s discards a typed name', async (_action, closeEditor) => {
    await pressButton('Add a routine');
    await typeName('Read');

    await closeEditor();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Read');
  });
});
