import times from 'lodash/times.js';

/** Each function returns SVG markup in a coordinate system of this size. */
export const VIEW_BOX = '0 0 800 600';

export const COLORS = {
  red: '#E5484D',
  orange: '#F5862B',
  yellow: '#FBC531',
  green: '#3FA55B',
  lime: '#8CC63F',
  sky: '#7CC7F0',
  blue: '#2F6FDE',
  navy: '#1F2F63',
  purple: '#8B5CC7',
  pink: '#F28CB1',
  brown: '#8A5A36',
  graphite: '#4A4A55',
  white: '#FFFDF7',
};

export const SVG_DEFINITIONS = `<defs>
  <filter id="crayon" filterUnits="userSpaceOnUse" x="0" y="0" width="800" height="600">
    <feTurbulence type="fractalNoise" baseFrequency="0.02" seed="4" result="wobble"/>
    <feDisplacementMap in="SourceGraphic" in2="wobble" scale="11" xChannelSelector="R" yChannelSelector="G" result="lines"/>
    <feTurbulence type="fractalNoise" baseFrequency="0.35 0.7" seed="9"/>
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 1.7 0.08"/>
    <feComposite in="lines" operator="in"/>
  </filter>
  <filter id="shadow" filterUnits="userSpaceOnUse" x="0" y="0" width="800" height="600">
    <feDropShadow dx="3" dy="5" stdDeviation="4" flood-opacity="0.3"/>
  </filter>
</defs>`;

/** Handwritten strokes in a 20 by 32 box, so that no installed font is needed. */
const GLYPH_PATHS: Record<string, string> = {
  0: 'M10 0C-3 0-3 32 10 32S23 0 10 0',
  1: 'M5 6L11 0V32',
  2: 'M1 7C4-4 24-1 17 13L1 32H20',
  3: 'M2 3C18-6 24 13 8 15C27 16 20 39 1 29',
  4: 'M8 0L0 21H21M15 10V32',
  5: 'M18 0H4L2 14C26 6 24 40 1 30',
  6: 'M16 0C-4 8-2 34 11 32S20 8 2 20',
  7: 'M0 0H19L7 32',
  8: 'M10 15C-8 2 14-6 17 4S-4 22 2 29S28 26 10 15',
  9: 'M18 5C4-10-10 26 17 13M18 3L16 32',
  '+': 'M1 17H19M10 8V26',
  '=': 'M1 12H19M1 22H19',
  '/': 'M17-2L3 34',
};
const GLYPH_ADVANCE = 27;

export function repeatShape(
  count: number,
  drawItem: (index: number) => string,
): string {
  return times(count, drawItem).join('');
}

export function drawLine(path: string, color: string, width = 6): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawShape(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="4" fill="${color}"/>`;
}

export function transformShapes(
  transform: string,
  ...shapes: string[]
): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function addShadow(...shapes: string[]): string {
  return `<g filter="url(#shadow)">${shapes.join('')}</g>`;
}

/** Draws digits and arithmetic signs centred on `x`, with their top at `y`. */
export function drawNumerals(
  text: string | number,
  x: number,
  y: number,
  scale = 1,
): string {
  const characters = [...String(text)];
  const left = x - (characters.length * GLYPH_ADVANCE * scale) / 2;
  return transformShapes(
    `translate(${left} ${y}) scale(${scale})`,
    ...characters.map((character, index) =>
      transformShapes(
        `translate(${index * GLYPH_ADVANCE + 3})`,
        drawLine(GLYPH_PATHS[character] ?? '', COLORS.graphite, 4),
      ),
    ),
  );
}

export function drawSun(x: number, y: number): string {
  return transformShapes(
    `translate(${x} ${y})`,
    drawCircle(0, 0, 36, COLORS.yellow),
    repeatShape(10, index =>
      transformShapes(
        `rotate(${index * 36})`,
        drawLine('M46 0h20', COLORS.orange),
      ),
    ),
    drawLine('M-12-8v2M12-8v2M-14 10q14 14 28 0', COLORS.brown, 5),
  );
}

export function drawLeaf(
  x: number,
  y: number,
  angle: number,
  color = COLORS.green,
  scale = 1,
): string {
  return transformShapes(
    `translate(${x} ${y}) rotate(${angle}) scale(${scale})`,
    drawShape('M0 0Q24-28 60 0Q24 28 0 0', color),
    drawLine(
      'M-4 0H48M16 0l10-8M16 0l10 8M30 0l8-6M30 0l8 6',
      '#00000040',
      1.5,
    ),
  );
}

export function drawDesk(top = 0): string {
  return (
    drawRectangle(-10, top - 5, 820, 620, '#DDB583') +
    repeatShape(14, index =>
      drawLine(
        `M0 ${top + 20 + index * 44}q200 ${(index % 3) * 9 - 8} 400 0t400 0`,
        '#CFA36D',
        2,
      ),
    )
  );
}

/** A crayon drawing on a sheet of paper, seen from above and rotated by `angle`. */
export function drawOnPaper(angle: number, ...shapes: string[]): string {
  return (
    drawDesk() +
    transformShapes(
      `rotate(${angle} 400 300)`,
      drawRectangle(48, 45, 710, 520, '#00000024'),
      drawRectangle(45, 40, 710, 520, COLORS.white),
      `<g filter="url(#crayon)">${shapes.join('')}</g>`,
    )
  );
}

/** Objects standing on a desk, in front of a wall with bunting. */
export function drawOnDesk(wallColor: string, ...shapes: string[]): string {
  const flagColors = [COLORS.pink, COLORS.yellow, COLORS.sky, COLORS.lime];
  return [
    drawRectangle(-10, -10, 820, 620, wallColor),
    ...[...flagColors, ...flagColors].map((color, index) =>
      drawShape(`M${20 + index * 100} ${22 + index * 3}l62 2l-33 50z`, color),
    ),
    drawLine('M0 21L800 45', COLORS.white, 3),
    drawDesk(460),
    addShadow(...shapes),
  ].join('');
}
