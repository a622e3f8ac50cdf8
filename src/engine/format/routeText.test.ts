import { describePoi, describeRouteNote, formatEstimatedTime, listRouteFigures } from './routeText';

describe('formatEstimatedTime', () => {
  it('labels the time as approximate when the climb is unknown', () => {
    expect(formatEstimatedTime({ estMinutes: 130, climbM: null })).toBe('approx. 2 h 10 min');
  });
});

describe('listRouteFigures', () => {
  it.each([
    [240, ['8 km', '240 m climb', '2 h 10 min']],
    [null, ['8 km', 'climb unknown', 'approx. 2 h 10 min']],
  ])('lists distance, climb and time when climbM is %s', (climbM, expected) => {
    expect(listRouteFigures({ distanceKm: 8, estMinutes: 130, climbM }, 'km')).toEqual(expected);
  });
});

describe('describePoi', () => {
  it.each([
    [8, 'The Crown, at the finish'],
    [7.7, 'The Crown, 300 m before the finish'],
    [4, 'The Crown, 4 km in'],
  ])('places a pub at %d km of 8 as "%s"', (atKm, expected) => {
    expect(describePoi({ kind: 'pub', name: 'The Crown', atKm }, 8, 'km')).toBe(expected);
  });

  it('gives the distance to a pub that is off the route', () => {
    expect(describePoi({ kind: 'pub', name: 'The Crown', atKm: 8, offRouteM: 150 }, 8, 'km')).toBe(
      'The Crown, at the finish (150 m off the route)',
    );
  });
});

describe('describeRouteNote', () => {
  it('uses the units of the settings', () => {
    expect(describeRouteNote({ kind: 'high_ground', maxElevationM: 610 }, 'mi')).toBe(
      'High ground, up to 2001 ft',
    );
  });
});
