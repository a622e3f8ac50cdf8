import { measureClimbM } from './measureClimb';

describe('measureClimbM', () => {
  it('sums every ascent', () => {
    expect(measureClimbM([100, 150, 120, 200, 100])).toBe(130);
  });

  it('counts a long ascent made of small steps', () => {
    expect(measureClimbM([0, 20, 10, 12, 12, 14, 16, 16, 18, 0])).toBe(28);
  });

  it('ignores the noise along a towpath', () => {
    expect(measureClimbM([50, 52, 50, 53, 51, 53, 50, 52, 50])).toBe(3);
  });

  it('is the same in both directions', () => {
    const elevation = [103, 100, 140, 137, 160, 120, 131, 106, 103];
    expect(measureClimbM([...elevation].reverse())).toBe(measureClimbM(elevation));
  });
});
