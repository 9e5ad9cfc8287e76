import { formatNames } from './circle-format';

describe('formatNames', () => {
  it('keeps a short name of several words', () => {
    expect(formatNames(['Aunt Mary', 'Jon'])).toBe('Aunt Mary and Jon');
  });

  it('shortens a long name to its first word', () => {
    expect(formatNames(['Wilhelmina Montgomery', 'Jon'])).toBe('Wilhelmina and Jon');
  });
});
