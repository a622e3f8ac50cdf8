import type { Box, Point } from './mercator';

export function getEnclosingBox(lines: Point[][]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const point of line) {
      box[0] = Math.min(box[0], point[0]);
      box[1] = Math.min(box[1], point[1]);
      box[2] = Math.max(box[2], point[0]);
      box[3] = Math.max(box[3], point[1]);
    }
  }
  return box;
}

export function mergeBoxes(boxes: Box[]): Box {
  return getEnclosingBox(
    boxes.map(([minX, minY, maxX, maxY]) => [
      [minX, minY],
      [maxX, maxY],
    ]),
  );
}

export function createCenteredBox([x, y]: Point, width: number, height: number): Box {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

export function expandBox([minX, minY, maxX, maxY]: Box, margin: number): Box {
  return [minX - margin, minY - margin, maxX + margin, maxY + margin];
}

export function intersectsBox(first: Box, second: Box): boolean {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}

export function containsBox(outer: Box, inner: Box): boolean {
  return outer[0] <= inner[0] && outer[1] <= inner[1] && inner[2] < outer[2] && inner[3] < outer[3];
}

/** Lists the cells that `box` touches in a square grid of side `cellSize`. */
export function listGridCells(box: Box, cellSize: number): { column: number; row: number }[] {
  const cells = [];
  for (let row = Math.floor(box[1] / cellSize); row * cellSize <= box[3]; row++) {
    for (let column = Math.floor(box[0] / cellSize); column * cellSize <= box[2]; column++) {
      cells.push({ column, row });
    }
  }
  return cells;
}

export function translateBox([minX, minY, maxX, maxY]: Box, [x, y]: Point): Box {
  return [minX + x, minY + y, maxX + x, maxY + y];
}
