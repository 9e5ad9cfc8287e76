import { buildSharingDraft, resolveRecipientIds } from './sharing-draft';

const FRIEND_IDS = ['mara', 'jon'];

describe('sharing draft', () => {
  it('shares a private day with all current friends once it is switched on', () => {
    const draft = { ...buildSharingDraft([], FRIEND_IDS), isShared: true };

    expect(resolveRecipientIds(draft, FRIEND_IDS)).toEqual(FRIEND_IDS);
  });

  it('does not add a friend who joined after the day was shared', () => {
    const draft = buildSharingDraft(['mara'], FRIEND_IDS);

    expect(resolveRecipientIds(draft, FRIEND_IDS)).toEqual(['mara']);
  });

  it('omits a recipient who is no longer a friend', () => {
    const draft = buildSharingDraft(['mara', 'ines'], FRIEND_IDS);

    expect(resolveRecipientIds(draft, FRIEND_IDS)).toEqual(['mara']);
  });

  it('has no recipients once it is switched off', () => {
    const draft = { ...buildSharingDraft(FRIEND_IDS, FRIEND_IDS), isShared: false };

    expect(resolveRecipientIds(draft, FRIEND_IDS)).toEqual([]);
  });
});
