/** Renders the app's mark, a kilometre plate with a lane on it, to the icon files in mobile/assets. */
import path from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '@/constants/theme';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');
const { amber, background, 'plate-road': green, 'on-plate': white } = PALETTES.dark;
/** Android masks an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.66;

const PLATE = 'x="172" y="152" width="680" height="720" rx="120"';
const LETTERS_PATH = 'M340 268v150M452 268l-84 75 88 75M540 418V268l72 100 72-100v150';
const ROAD_PATH = 'M456 500h112l190 356H266Z';
const ROAD_EDGES_PATH = 'M456 510L272 856M568 510l184 346';
const LANE_PATH = 'M505 524h14l2 46h-18ZM501 604h22l4 78h-30ZM495 724h34l6 112h-46Z';
const STROKE = `fill="none" stroke="${white}" stroke-linecap="round" stroke-linejoin="round"`;
const OUTLINE = `<rect ${PLATE} ${STROKE} stroke-width="36"/><path d="${LETTERS_PATH}" ${STROKE} stroke-width="42"/>`;

const COLOR_MARK = `<rect ${PLATE} fill="${green}"/><path d="${ROAD_PATH}" fill="${background}"/><path d="${LANE_PATH}" fill="${amber}"/>${OUTLINE}`;
const MONOCHROME_MARK = `<path d="${ROAD_EDGES_PATH}" ${STROKE} stroke-width="28"/><path d="${LANE_PATH}" fill="${white}"/>${OUTLINE}`;

function createIconImage(mark: string, scale: number): ReturnType<typeof sharp> {
  const transform = `translate(512 512) scale(${scale}) translate(-512 -512)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"><g transform="${transform}">${mark}</g></svg>`;
  return sharp(Buffer.from(svg));
}

const imagesByFileName = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': createIconImage(COLOR_MARK, 1).flatten({ background }),
  'adaptive-icon.png': createIconImage(COLOR_MARK, ADAPTIVE_SCALE),
  'monochrome-icon.png': createIconImage(MONOCHROME_MARK, ADAPTIVE_SCALE),
};
for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
