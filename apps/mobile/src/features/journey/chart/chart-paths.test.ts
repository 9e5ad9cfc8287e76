import { buildBarsPath, buildLinePath } from './chart-paths';

const SCALE = { dayWidth: 10, minValue: 0, maxValue: 100, top: 0, bottom: 100 };

describe('buildLinePath', () => {
  it('starts a new line after a day without data', () => {
    const path = buildLinePath([50, 60, null, 70, 80], SCALE);

    expect(path.match(/M[^C]+/g)).toEqual(['M5.00 50.00', 'M35.00 30.00']);
  });

  it('draws an isolated day as a circle', () => {
    expect(buildLinePath([null, 50, null], SCALE).match(/[a-z]/gi)).toEqual(['M', 'a', 'a']);
  });
});

describe('buildBarsPath', () => {
  it('draws nothing for a day without data', () => {
    expect(buildBarsPath([null], SCALE)).toBe('');
  });

  it('draws a bar of 2 points for zero', () => {
    const [, arcHeight] = /A\S+ (\S+)/.exec(buildBarsPath([0], SCALE));

    expect(Number(arcHeight)).toBe(2);
  });
});
