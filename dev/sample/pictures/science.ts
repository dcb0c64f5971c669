import {
  addShadow,
  COLORS,
  drawCircle,
  drawDesk,
  drawLeaf,
  drawLine,
  drawNumerals,
  drawOnDesk,
  drawOnPaper,
  drawRectangle,
  drawShape,
  drawSun,
  repeatShape,
  transformShapes,
} from './drawing';

const {
  blue,
  brown,
  graphite,
  green,
  lime,
  orange,
  pink,
  purple,
  red,
  sky,
  white,
  yellow,
} = COLORS;

function drawBeanJar(x: number, day: number, stemHeight: number): string {
  const top = 370 - stemHeight;
  return transformShapes(
    `translate(${x})`,
    drawShape('M-52 365H52L46 470H-46z', brown),
    drawLine('M-58 325L-48 472H48L58 325', sky),
    drawLine(
      `M0 395q-10 20 0 ${day * 4}m0-10l-${day * 2} 14m${day * 2}-20l${day * 2} 18`,
      white,
      3,
    ),
    drawLine(`M0 390Q-16 ${top + stemHeight / 2} 0 ${top}`, lime, 8),
    drawCircle(0, 390, 12, yellow),
    repeatShape(
      Math.ceil(stemHeight / 90),
      index =>
        drawLeaf(-3, top + index * 62, -30) +
        drawLeaf(-3, top + index * 70, 210),
    ),
    drawNumerals(day, 0, 492),
  );
}

export const beanSprouts = drawOnPaper(
  -2,
  drawSun(150, 140),
  drawBeanJar(160, 1, 0),
  drawBeanJar(320, 5, 70),
  drawBeanJar(480, 9, 160),
  drawBeanJar(640, 14, 255),
);

export const sunflower = drawOnPaper(
  2,
  drawRectangle(80, 450, 640, 85, brown),
  drawLine(
    'M400 450v65m0-55l-70 50m70-50l75 45m-110-20l-55 5m130-8l55-2',
    white,
    5,
  ),
  drawLine('M400 450Q380 330 400 220', green, 14),
  drawLeaf(394, 370, -25, green, 2),
  drawLeaf(390, 400, 205, lime, 2),
  repeatShape(14, index => drawLeaf(400, 190, index * 25.7, yellow, 2.1)),
  drawCircle(400, 190, 52, brown),
  drawLine('M382 178v2M418 178v2M378 204q22 20 44 0', white),
  drawLine('M535 160h85M520 325h100M380 335H190M300 485L190 420', graphite, 3),
  drawNumerals(1, 645, 143),
  drawNumerals(2, 645, 308),
  drawNumerals(3, 165, 315),
  drawNumerals(4, 165, 395),
);

const butterflyWing = [
  drawShape('M0 0C60-250 330-210 230-30Q190 20 0 10', orange),
  drawShape('M0 0C260-10 270 220 120 200Q30 180 0 0', pink),
  drawCircle(160, -90, 44, purple),
  drawCircle(160, -90, 20, yellow),
  drawCircle(125, 110, 32, blue),
  drawCircle(75, -35, 15, red),
  drawLine('M6-125q16-70 55-72', graphite),
].join('');

export const butterfly = drawOnPaper(
  -1,
  transformShapes(
    'translate(400 305)',
    butterflyWing,
    transformShapes('scale(-1 1)', butterflyWing),
    drawLine('M0-70V140', brown, 36),
    drawCircle(0, -100, 30, brown),
    drawLine('M-10-108v1M10-108v1M-11-92q11 10 22 0', white, 5),
  ),
);

export const leafSort =
  drawDesk() +
  addShadow(drawRectangle(50, 70, 700, 460, '#2F4858')) +
  addShadow(
    ...[lime, yellow, red, green, orange].map((color, index) =>
      drawLeaf(
        115 + index * 90 + index ** 2 * 10,
        460,
        -93 + index,
        color,
        1.8 + index * 0.95,
      ),
    ),
  );

export const paperBridge = drawOnDesk(
  '#E3F1EC',
  ...[blue, yellow, red, green].flatMap((color, index) =>
    [80, 520].map(x =>
      transformShapes(
        `translate(${x + (index % 2) * 12} ${465 - index * 44})`,
        drawRectangle(0, 0, 190, 43, color),
        drawRectangle(14, 8, 176, 27, '#F3EAD5'),
      ),
    ),
  ),
  drawLine(
    `M190 329${'l15-24l15 24'.repeat(14)}M185 302H615M185 331H615`,
    white,
    5,
  ),
  ...[4, 6, 4].map((count, column) =>
    repeatShape(count, row =>
      drawRectangle(
        305 + column * 64 + (row % 2) * 4,
        282 - row * 18,
        56,
        16,
        row % 2 ? '#C9812F' : '#DDA043',
      ),
    ),
  ),
);
