import { createCanvas } from '@napi-rs/canvas';
import * as fc from 'fast-check';

import { createDetailedPng, createUniformPng } from '../../../test/support/tileImages';
import { classifyTileImage, isCompleteImage } from './tileImage';

/** Encodes with Skia, which shares no code with the parsers under test. */
function drawTile(format, background: string, line?: number[], sizePx = 256): Uint8Array {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  context.fillStyle = background;
  context.fillRect(0, 0, sizePx, sizePx);
  if (line) {
    context.setLineDash([5, 4]);
    context.moveTo(line[0], line[1]);
    context.lineTo(line[2], line[3]);
    context.stroke();
  }
  return canvas.encodeSync(format);
}

describe.each(['png', 'jpeg'])('a %s tile', (format) => {
  const detailedTile = drawTile(format, '#f2efe9', [0, 40, 256, 170]);

  test('with one dashed path is detailed', () => {
    expect(classifyTileImage(detailedTile)).toBe('detailed');
  });

  test.each([
    ['#a3dde8', 256],
    ['#ffffff', 512],
    ['transparent', 256],
  ])('filled with %s at %d px is uniform', (color, sizePx) => {
    expect(classifyTileImage(drawTile(format, color, undefined, sizePx))).toBe('uniform');
  });

  test('is incomplete when truncated at any length', () => {
    const lengths = Array.from(detailedTile.keys());

    expect(lengths.filter((length) => isCompleteImage(detailedTile.subarray(0, length)))).toEqual([]);
  });

  test('never throws when a byte is corrupt', () => {
    const property = fc.property(fc.nat(detailedTile.length - 1), fc.nat(255), (index, value) => {
      const bytes = Uint8Array.from(detailedTile).fill(value, index, index + 1);
      expect(() => classifyTileImage(bytes)).not.toThrow();
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['horizontal', [0, 100, 256, 100]],
  ['vertical', [100, 0, 100, 256]],
])('a PNG with only a %s line is detailed', (_direction, line) => {
  expect(classifyTileImage(drawTile('png', '#ffffff', line))).toBe('detailed');
});

test('the 103-byte palette PNG that Mapnik sends for an empty tile is uniform', () => {
  const bytes = createUniformPng([255, 255, 255]);

  expect(bytes).toHaveLength(103);
  expect(classifyTileImage(bytes)).toBe('uniform');
});

test('a palette PNG with one thin line is detailed', () => {
  expect(classifyTileImage(createDetailedPng())).toBe('detailed');
});

test('a PNG that is not square is invalid', () => {
  expect(classifyTileImage(createCanvas(468, 60).encodeSync('png'))).toBe('invalid');
});

test('an HTML page is invalid', () => {
  expect(classifyTileImage(Buffer.from('<!doctype html><title>Sign in</title>'))).toBe('invalid');
});
