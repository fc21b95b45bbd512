/** Draws a map pin as SVG. The preview shows it as is, and drawPins.ts turns it into the phone's images. */
import { PIN_PLACEMENTS, PIN_SIZE_PX } from '../../mobile/constants/pins';
import type { PinImage } from '../../mobile/constants/pins';
import { FONT_FAMILIES, PALETTES } from '../../mobile/constants/theme';

// The light theme's colours are dark enough to carry white, and the white ring separates them from any map.
const { accent, amber, danger, success, info, foreground } = PALETTES.light;

const RINGED_PINS = {
  gate: {
    fill: accent,
    symbol: `<path d="M-7 7V-1a2.5 2.5 0 0 1 5 0V7zM-8.5 6h8v1.5h-8z"/>
      <path d="M-4-1L8.5-5" stroke="#fff" stroke-width="3" stroke-dasharray="5 1 3 1 3"/>`,
  },
  restArea: {
    fill: info,
    symbol: `<path d="M-6.5-6.5h10v7a3 3 0 0 1-3 3h-4a3 3 0 0 1-3-3zM-7.5 5.2h13V7h-13z"/>
      <path d="M3-5.7h2a2.2 2.2 0 0 1 0 4.4H3" fill="none" stroke="#fff" stroke-width="1.6"/>`,
  },
  incident: {
    fill: danger,
    symbol: '<path fill-rule="evenodd" d="M0-9L8.5 6h-17zM-1-3.5v4.5h2v-4.5zM-1 2.3v2h2v-2z"/>',
  },
  entry: { fill: success, symbol: '<circle r="5"/>' },
  exit: { fill: foreground, symbol: `<path fill="${amber}" d="M-5.5-7.5H7.5L4.5-3 7.5 1.5H-3.5V8h-2z"/>` },
};

function drawCount(count: number): string {
  const label = count < 10 ? `${count}` : `${count}+`;
  const fontSize = 16 - 1.6 * label.length;
  return `<text y="${fontSize * 0.37}" text-anchor="middle" font-family="${FONT_FAMILIES.bold}" font-size="${fontSize}">${label}</text>`;
}

function drawShapes({ kind, count }: PinImage): string {
  if (kind === 'halo') return `<circle r="21" fill="${amber}"/>`;
  if (kind === 'driver') {
    return `<circle r="18" fill="${PALETTES.dark.info}" opacity=".35"/><circle r="7.5" fill="${info}" stroke="#fff" stroke-width="3"/>`;
  }
  const { fill, symbol } = RINGED_PINS[kind];
  const tipY = -PIN_PLACEMENTS[kind].offsetYPx;
  const ring = `<circle r="16"/><path d="M-9 ${tipY / 2}L0 ${tipY}L9 ${tipY / 2}z"/>`;
  return `<g stroke="${foreground}" stroke-width="1.5" stroke-linejoin="round" opacity=".3">${ring}</g>
    <g fill="#fff">${ring}<circle r="14" fill="${fill}"/>${count > 1 ? drawCount(count) : symbol}</g>`;
}

export function drawPinSvg(image: PinImage): string {
  const viewBox = [-PIN_SIZE_PX / 2, -PIN_SIZE_PX / 2, PIN_SIZE_PX, PIN_SIZE_PX].join(' ');
  return `<svg aria-hidden="true" width="${PIN_SIZE_PX}" height="${PIN_SIZE_PX}" viewBox="${viewBox}">${drawShapes(image)}</svg>`;
}
