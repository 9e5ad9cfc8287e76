import { buildBoxResponse } from '../../../test/box-fixture';
import { normalizeInviteCode } from '../invite-codes/invite-code';
import { buildBoxInviteMessage, describeLeaveEffect, describeMembers } from './box-messages';

function buildBox(names) {
  return {
    ...buildBoxResponse(names.map((name) => ({ id: name, displayName: name }))),
    accountId: 'Alex',
  };
}

describe('describeMembers', () => {
  it.each([
    [['Alex'], 'Just you so far'],
    [['Mara', 'Alex'], 'You and Mara'],
    [['Mara', 'Jon', 'Alex', 'Ines'], 'You, Mara and 2 others'],
  ])('describes %j', (names, expected) => {
    expect(describeMembers(buildBox(names))).toBe(expected);
  });
});

describe('describeLeaveEffect', () => {
  it('warns the last member that the box is deleted', () => {
    expect(describeLeaveEffect(buildBox(['Alex']))).toContain('will be deleted');
  });

  it('names the next owner when the owner leaves', () => {
    expect(describeLeaveEffect(buildBox(['Alex', 'Jon', 'Mara']))).toContain(
      'Jon becomes the owner',
    );
  });

  it('names no next owner when another member leaves', () => {
    expect(describeLeaveEffect(buildBox(['Jon', 'Alex']))).not.toContain('owner');
  });
});

describe('buildBoxInviteMessage', () => {
  it('yields the join code when pasted, even if the name is shaped like a code', () => {
    const box = { ...buildBox(['Alex']), name: '2026-2027' };

    expect(normalizeInviteCode(buildBoxInviteMessage(box))).toBe(box.joinCode);
  });
});
