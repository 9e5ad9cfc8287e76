import { TEST_DATE, TEST_LOCALE } from '../../../../test/factories';
import { summarizeActivities } from './activity-summary';

function buildActivity(type, displayName, overrides = {}) {
  return {
    type,
    actor: { id: displayName, displayName },
    ownerId: 'user',
    date: TEST_DATE,
    ...overrides,
  };
}

function listTexts(activities) {
  const context = { userId: 'user', today: TEST_DATE, locale: TEST_LOCALE };
  return summarizeActivities(activities, context).map(
    ({ actorNames, action }) => `${actorNames} ${action}`,
  );
}

describe('summarizeActivities', () => {
  it('names each commenter of a day once', () => {
    const activities = ['Mara', 'Jon', 'Mara'].map((name) => buildActivity('comment', name));

    expect(listTexts(activities)).toEqual(['Mara and Jon commented on your Friday']);
  });

  it('counts the others when more than two friends acted', () => {
    const activities = ['Mara', 'Jon', 'Ines'].map((name) => buildActivity('reaction', name));

    expect(listTexts(activities)).toEqual(['Mara and 2 others reacted to your Friday']);
  });

  it('does not call a friend’s day the user’s own', () => {
    expect(listTexts([buildActivity('comment', 'Jon', { ownerId: 'Mara' })])).toEqual([
      'Jon also commented on Friday',
    ]);
  });

  it('names a day by its date once its weekday is ambiguous', () => {
    expect(listTexts([buildActivity('dayShared', 'Mara', { date: '2027-01-01' })])).toEqual([
      'Mara shared 1 January',
    ]);
  });
});
