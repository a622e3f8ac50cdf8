import path from 'node:path';

import { parseOptions } from './parseOptions';

it('takes several regions after --download', () => {
  expect(parseOptions(['--download', 'derbyshire', 'wales', '--out', 'bundle'])).toMatchObject({
    regions: ['derbyshire', 'wales'],
    outputDirectory: path.resolve('bundle'),
  });
});

it.each([['derbyshire'], ['--unknown'], ['--out']])('refuses %s with the usage text', (argument) => {
  expect(() => parseOptions([argument])).toThrow(/Usage: npm run data/);
});
