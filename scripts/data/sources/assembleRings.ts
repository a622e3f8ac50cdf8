/** Joins lines of node indexes end to end into closed rings. Lines that close no ring are dropped. */
export function assembleRings(lines: number[][]): number[][] {
  const unusedLines = new Set(lines);
  const linesByEndpoint = new Map<number, number[][]>();
  for (const line of lines) {
    for (const endpoint of [line[0], line[line.length - 1]]) {
      linesByEndpoint.set(endpoint, [...(linesByEndpoint.get(endpoint) ?? []), line]);
    }
  }

  const rings: number[][] = [];
  for (const firstLine of unusedLines) {
    unusedLines.delete(firstLine);
    const ring = [...firstLine];
    while (ring[0] !== ring[ring.length - 1]) {
      const endpoint = ring[ring.length - 1];
      const nextLine = linesByEndpoint.get(endpoint)?.find((line) => unusedLines.has(line));
      if (!nextLine) break;
      unusedLines.delete(nextLine);
      const orientedLine = nextLine[0] === endpoint ? nextLine : [...nextLine].reverse();
      ring.push(...orientedLine.slice(1));
    }
    if (ring.length > 3 && ring[0] === ring[ring.length - 1]) rings.push(ring);
  }
  return rings;
}
