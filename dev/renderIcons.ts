import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

interface IconVariant {
  fileName: string;
  sizePx: number;
  viewBox: string;
  hiddenLayerId?: 'landscape' | 'sign';
  isCircular?: boolean;
}

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const ICON_VIEW_BOX = '0 0 1024 1024';
/** Android shows only the central two thirds of an adaptive icon. */
const ADAPTIVE_ICON = { sizePx: 432, viewBox: '-256 -256 1536 1536' };

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', sizePx: 1024, viewBox: ICON_VIEW_BOX },
  { fileName: 'splash.png', sizePx: 720, viewBox: ICON_VIEW_BOX, isCircular: true },
  { fileName: 'adaptive-icon-foreground.png', ...ADAPTIVE_ICON, hiddenLayerId: 'landscape' },
  { fileName: 'adaptive-icon-background.png', ...ADAPTIVE_ICON, hiddenLayerId: 'sign' },
];

async function renderIcon({
  fileName,
  sizePx,
  viewBox,
  hiddenLayerId,
  isCircular,
}: IconVariant): Promise<void> {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8')
    .replace(`viewBox="${ICON_VIEW_BOX}"`, `viewBox="${viewBox}" width="${sizePx}" height="${sizePx}"`)
    .replace(`id="${hiddenLayerId}"`, 'opacity="0"');
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  if (isCircular) {
    context.arc(sizePx / 2, sizePx / 2, sizePx / 2, 0, 2 * Math.PI);
    context.clip();
  }
  context.drawImage(await loadImage(Buffer.from(svg)), 0, 0);
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), await canvas.encode('png'));
}

void Promise.all(VARIANTS.map(renderIcon));
