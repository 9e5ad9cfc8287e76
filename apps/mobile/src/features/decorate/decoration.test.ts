import { backgrounds } from '@dayleaf/tokens';

import { PLAN_LIMITS } from '../pro/plan-limits';
import { listAvailableBackgroundIds } from './decoration';

function getAvailableIds(background: string, plan: keyof typeof PLAN_LIMITS) {
  return new Set(listAvailableBackgroundIds({ background, cardStyle: 'leaf' }, PLAN_LIMITS[plan]));
}

describe('listAvailableBackgroundIds', () => {
  it('gives the free plan two backgrounds', () => {
    expect(getAvailableIds('paper', 'free')).toEqual(new Set(['paper', 'sage']));
  });

  it('gives Pro every background', () => {
    expect(getAvailableIds('paper', 'pro').size).toBe(backgrounds.length);
  });

  it('includes the Pro background of a board after Pro lapses', () => {
    expect(getAvailableIds('midnight', 'free')).toEqual(new Set(['paper', 'sage', 'midnight']));
  });
});
