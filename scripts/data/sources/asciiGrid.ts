const HEADER_PATTERN = /^(?:[a-z_]+[ \t]+\S+\s*?\n)+/i;
const MAX_HEADER_BYTES = 256;
const CharCode = { Minus: 45, Point: 46, Zero: 48, Nine: 57 } as const;

export const DECIMETRES_PER_METRE = 10;

/** Parses the values of an Esri ASCII grid to decimetres, in rows from north to south. */
export function parseAsciiGrid(bytes: Uint8Array, valueCount: number): Int16Array {
  const header = HEADER_PATTERN.exec(Buffer.from(bytes.subarray(0, MAX_HEADER_BYTES)).toString('latin1'));
  if (!header) throw new Error('missing ASCII grid header');

  // Scanning bytes avoids creating a string for each of Great Britain's 114 million values.
  const values = new Int16Array(valueCount);
  let parsedCount = 0;
  let position = header[0].length;
  while (position < bytes.length) {
    const sign = bytes[position] === CharCode.Minus ? -1 : 1;
    if (sign < 0) position++;
    const start = position;
    let digits = 0;
    let pointPosition = -1;
    for (; position < bytes.length; position++) {
      const code = bytes[position];
      if (code >= CharCode.Zero && code <= CharCode.Nine) digits = digits * 10 + code - CharCode.Zero;
      else if (code === CharCode.Point) pointPosition = position;
      else break;
    }
    if (position > start) {
      const metres = pointPosition < 0 ? digits : digits / 10 ** (position - pointPosition - 1);
      values[parsedCount++] = sign * Math.round(metres * DECIMETRES_PER_METRE);
    }
    position++;
  }
  if (parsedCount !== valueCount) throw new Error(`grid has ${parsedCount} values, expected ${valueCount}`);
  return values;
}
