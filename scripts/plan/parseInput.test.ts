import { parseCommandLine, parseJsonLine } from './parseInput';

describe('parseCommandLine', () => {
  test('reads the bundle, the position and each message', () => {
    expect(
      parseCommandLine(['--bundle', 'out', '--here', '53.368, -1.816', '8 km', 'shorter']),
    ).toMatchObject({
      bundleDirectory: 'out',
      here: { lat: 53.368, lon: -1.816 },
      messages: ['8 km', 'shorter'],
    });
  });

  test.each([
    [['--here', 'Edale', '8 km'], /--here must be LAT,LON/],
    [['--here', '53,', '8 km'], /--here must be LAT,LON/],
    [['--here', '153,-1', '8 km'], /--here must be LAT,LON/],
    [['--jsonl', '8 km'], /takes no message/],
    [['--json'], /Unknown option '--json'/],
    [[], /No message given/],
  ])('refuses %j', (args, expectedMessage) => {
    expect(() => parseCommandLine(args)).toThrow(expectedMessage);
  });
});

describe('parseJsonLine', () => {
  test('keeps every input field', () => {
    const fields = { name: 'Edale', here: [53, -2], say: ['5 km', ''], expect: { km: [4, 6] } };
    expect(parseJsonLine(JSON.stringify(fields), 1)).toEqual({
      fields,
      here: { lat: 53, lon: -2 },
      messages: ['5 km', ''],
    });
  });

  test('reads a null position as location denied', () => {
    expect(parseJsonLine('{"here":null,"say":["5 km"]}', 1).here).toBeNull();
  });

  test.each(['{', 'null', '{"say":"5 km"}', '{"say":[5]}', '{"here":[53],"say":["5 km"]}'])(
    'names the line that holds %s',
    (line) => {
      expect(() => parseJsonLine(line, 7)).toThrow(/^Line 7 must be/);
    },
  );
});
