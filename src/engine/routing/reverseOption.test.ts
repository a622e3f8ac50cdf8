import { createTestOption } from '../../../test/support/routeFixtures';
import { reverseOption } from './reverseOption';

const pub = { id: 'pub-1', kind: 'pub', name: 'The Crown', lat: 53.37, lon: -1.81, atKm: 3 };
const option = createTestOption({ elevation: [1, 2, 3, 4, 1], pois: [pub] });

describe('reverseOption', () => {
  it('reverses the line and its heights together', () => {
    expect(reverseOption(option)).toMatchObject({
      geometry: [...option.geometry].reverse(),
      elevation: [1, 4, 3, 2, 1],
    });
  });

  it('gives the reversed loop a new id', () => {
    expect(reverseOption(option).id).not.toBe(option.id);
  });

  it('measures a pub from the other end', () => {
    expect(reverseOption(option).pois[0].atKm).toBe(1);
  });

  it('leaves a pub at the finish where it is', () => {
    expect(reverseOption({ ...option, pois: [{ ...pub, atKm: 4 }] }).pois[0].atKm).toBe(4);
  });

  it('restores the option when applied twice', () => {
    expect(reverseOption(reverseOption(option))).toEqual(option);
  });
});
