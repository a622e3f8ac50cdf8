import { estimateMinutes, getPaceKmh } from './estimateMinutes';

describe('estimateMinutes', () => {
  it('adds a minute for every 10 m of climb', () => {
    expect(estimateMinutes(9, 300, 4.5)).toBe(150);
  });

  it('uses the distance alone when the climb is unknown', () => {
    expect(estimateMinutes(9, null, 4.5)).toBe(120);
  });
});

describe('getPaceKmh', () => {
  it.each([
    ['walk', 4],
    ['hike', 4],
    ['run', 10],
  ])('gives a %s a pace of %d km/h', (activity, expected) => {
    expect(getPaceKmh({ paceWalk: 4, paceRun: 10 }, activity)).toBe(expected);
  });
});
