import { readBuildSettings } from './readBuildSettings';

const CUSTOM_SOURCE = {
  TILE_URL_TEMPLATE: 'https://tiles.test/{z}/{y}/{x}.jpg',
  TILE_ATTRIBUTION: '© Test tiles',
};

test('the default is a preview build on OpenTopoMap at two connections', () => {
  expect(readBuildSettings({})).toMatchObject({
    variant: 'preview',
    tileSource: {
      urlTemplate: 'https://tile.opentopomap.org/{z}/{x}/{y}.png',
      attribution: expect.stringContaining('OpenTopoMap'),
      maxConnections: 2,
    },
  });
});

test('blank variables count as unset', () => {
  expect(readBuildSettings({ TILE_URL_TEMPLATE: '', TILE_MAX_CONNECTIONS: ' ' })).toEqual(
    readBuildSettings({}),
  );
});

test('the tile source comes from the environment', () => {
  expect(readBuildSettings({ ...CUSTOM_SOURCE, TILE_MAX_CONNECTIONS: '6' }).tileSource).toEqual({
    urlTemplate: 'https://tiles.test/{z}/{y}/{x}.jpg',
    attribution: '© Test tiles',
    maxConnections: 6,
  });
});

test.each([
  ['TILE_URL_TEMPLATE', 'http://tiles.test/{z}/{x}/{y}.png'],
  ['TILE_URL_TEMPLATE', 'https://tiles.test/{z}/{x}.png'],
  ['TILE_URL_TEMPLATE', 'https://{s}.tiles.test/{z}/{x}/{y}.png'],
  ['TILE_ATTRIBUTION', ''],
  ['TILE_MAX_CONNECTIONS', 'two'],
  ['TILE_MAX_CONNECTIONS', '0'],
  ['TILE_MAX_CONNECTIONS', '2.5'],
  ['TILE_CONTACT', 'first line\nsecond line'],
  ['APP_VARIANT', 'production'],
  ['BUILD_NUMBER', '1.0.0'],
])('%s set to %j is refused by name', (name, value) => {
  expect(() => readBuildSettings({ ...CUSTOM_SOURCE, [name]: value })).toThrow(name);
});

test('a store build must give the tile provider a contact', () => {
  expect(() => readBuildSettings({ APP_VARIANT: 'store' })).toThrow('TILE_CONTACT');
});
