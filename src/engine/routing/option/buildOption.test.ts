import { EdgeAccess, EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import { planTestOptions } from '../../../../test/support/planTestRoutes';
import { buildTestGraph, createWay, toPosition } from '../../../../test/support/testGraphs';

/** Plans the only loop of a 4 km square whose first 400 m have the attributes of `firstWay`. */
async function planSquare({ firstWay = {}, request = {}, ...graphInput }) {
  const ways = [createWay('0,0 200,0 400,0', firstWay), createWay('400,0 1000,0 1000,1000 0,1000 0,0')];
  const [option] = await planTestOptions(buildTestGraph({ ways, ...graphInput }), request);
  return option;
}

describe('the figures of an option', () => {
  it('never show a road as a track', async () => {
    const { pathMix } = await planSquare({ firstWay: { kind: EdgeKind.ServiceRoad } });
    expect(pathMix).toEqual({ footpath: 90, bridleway: 0, other: 10, track: 0, road: 10 });
  });

  it('count as a right of way only what the data marks as one', async () => {
    const { accessMix } = await planSquare({ firstWay: { access: EdgeAccess.RightOfWay } });
    expect(accessMix).toEqual({ rightOfWay: 10, open: 90, unconfirmed: 0 });
  });

  it('include the climb in the time', async () => {
    expect(await planSquare({ getElevationM: (x) => x / 10 })).toMatchObject({ climbM: 100, estMinutes: 63 });
  });

  it('leave the climb unknown where there is no terrain data', async () => {
    expect(await planSquare({ getElevationM: null })).toMatchObject({
      climbM: null,
      elevation: null,
      estMinutes: 53,
    });
  });

  it('give the nearest car park to the start', async () => {
    const features = [
      { at: [900, 0], kind: 'car_park', name: 'Quarry' },
      { at: [0, -120], kind: 'car_park', name: 'Village Hall' },
    ];
    expect((await planSquare({ features })).nearestCarPark).toMatchObject({
      name: 'Village Hall',
      distanceM: 120,
    });
  });
});

describe('the notes of an option', () => {
  it.each([
    ['nothing on an easy walk', {}, []],
    [
      'over 200 m of main road',
      { firstWay: { kind: EdgeKind.BRoad } },
      [{ kind: 'main_road', lengthM: 400 }],
    ],
    ['steep ground', { firstWay: { flags: EdgeFlag.Steep } }, [{ kind: 'steep' }]],
    ['one ford between two edges', { firstWay: { flags: EdgeFlag.Ford } }, [{ kind: 'ford', count: 1 }]],
    ['high ground', { getElevationM: () => 700 }, [{ kind: 'high_ground', maxElevationM: 700 }]],
    [
      'a start far from any path',
      { request: { start: toPosition([0, -600]) } },
      [{ kind: 'distant_start', distanceM: 600 }],
    ],
  ])('mention %s', async (_description, input, expected) => {
    expect((await planSquare(input)).notes).toEqual(expected);
  });
});

describe('the name of an option', () => {
  const summit = { at: [1000, 1000], kind: 'summit', name: 'High Tor' };

  it('comes from the two most prominent places that it passes', async () => {
    const features = [
      summit,
      { at: [1000, 0], kind: 'landmark', name: 'Old Cross' },
      { at: [0, 1000], kind: 'pub', name: 'The Crown' },
    ];
    expect((await planSquare({ features })).name.split(' and ').sort()).toEqual(['High Tor', 'Old Cross']);
  });

  it('prefers a village and a wood to a stream', async () => {
    const features = [
      { at: [1000, 1000], kind: 'water', name: 'Mill Beck' },
      { at: [1000, 0], kind: 'settlement', name: 'Upton' },
      { at: [0, 1000], kind: 'wood', name: 'Oak Wood' },
    ];
    expect((await planSquare({ features })).name).not.toContain('Mill Beck');
  });

  it('gives a river its article after "and"', async () => {
    const features = [
      { at: [1000, 0], kind: 'water', name: 'River Noe' },
      { at: [0, 1000], kind: 'water', name: 'River Wye' },
    ];
    expect((await planSquare({ features })).name).toMatch(/^River \w+ and the River \w+$/);
  });

  it('uses one name for a place that has two', async () => {
    const features = [summit, { ...summit, kind: 'viewpoint', name: 'The Beacon' }];
    expect((await planSquare({ features })).name).toBe('High Tor loop');
  });

  it('leaves out the start', async () => {
    const features = [summit, { at: [0, 0], kind: 'settlement', name: 'Thornbeck' }];
    expect((await planSquare({ features })).name).toBe('High Tor loop');
  });

  it.each([
    ['is well off the path', { ...summit, at: [500, 500] }],
    ['is beside the start', { at: [0, 0], kind: 'pub', name: 'The Crown' }],
    ['has a description for a name', { ...summit, name: 'Viewing gallery' }],
    ['is a rock climb', { ...summit, name: 'Tower Gully' }],
    ['has too long a name', { ...summit, name: 'Llan'.repeat(15) }],
  ])('is its direction when the only place %s', async (_description, feature) => {
    expect((await planSquare({ features: [feature] })).name).toBe('Loop to the north-east');
  });
});
