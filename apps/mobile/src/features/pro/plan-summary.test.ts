import { describePlan } from './plan-summary';

const END_DATE = '7 February 2027';

describe('describePlan', () => {
  it.each([
    [undefined, null, 'subscribe'],
    [undefined, END_DATE, 'manage'],
    ['active', END_DATE, 'manage'],
    ['active', null, 'subscribe'],
    ['canceled', END_DATE, 'manage'],
    ['canceled', null, 'subscribe'],
    ['past_due', END_DATE, 'updatePayment'],
    ['past_due', null, 'updatePayment'],
  ])('maps status=%s and endDate=%s to the action %s', (status, endDate, expectedAction) => {
    expect(describePlan({ status, endDate }).action).toBe(expectedAction);
  });

  it('says that a canceled subscription will not renew', () => {
    expect(describePlan({ status: 'canceled', endDate: END_DATE }).message).toContain(
      `${END_DATE} and won’t renew`,
    );
  });
});
