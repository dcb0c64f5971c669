import {
  COLORS,
  drawCircle,
  drawLine,
  drawNumerals,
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
  navy,
  orange,
  pink,
  purple,
  red,
  sky,
  white,
  yellow,
} = COLORS;

function drawHouse(x: number, y: number, scale: number, color: string): string {
  return transformShapes(
    `translate(${x} ${y}) scale(${scale})`,
    drawRectangle(-50, -80, 100, 80, color),
    drawShape('M-64-78L0-135L64-78z', brown),
    drawRectangle(-32, -46, 26, 46, blue),
    drawRectangle(10, -60, 28, 28, white),
    drawLine('M24-60v28M10-46h28', graphite, 2),
  );
}

function drawTree(x: number, y: number): string {
  return transformShapes(
    `translate(${x} ${y})`,
    drawLine('M0 0V-70', brown, 18),
    drawCircle(0, -105, 52, green),
    drawLine('M-22-110h1M16-128h1M18-88h1', red, 15),
  );
}

export const rainbowHouse = drawOnPaper(
  2,
  ...[red, orange, yellow, green, blue, purple].map((color, index) => {
    const radius = 300 - index * 20;
    return drawLine(
      `M${400 - radius} 460a${radius} ${radius + 30} 0 0 1 ${radius * 2} 0`,
      color,
      19,
    );
  }),
  drawLine(`M85 500${'l14-36l12 40l6-4'.repeat(20)}`, lime, 22),
  drawSun(135, 125),
  drawHouse(370, 490, 1.4, pink),
  drawTree(525, 495),
);

export const starryNight = drawOnPaper(
  -1.5,
  drawRectangle(70, 62, 660, 475, navy),
  repeatShape(6, index =>
    drawLine(
      `M90 ${130 + index * 48}q80-60 155 0t155 0t155 0t155 0`,
      index % 2 ? blue : '#3C54A4',
      15,
    ),
  ),
  drawLine(
    'M130 290C260 330 290 140 400 160S470 310 390 290S370 200 410 225',
    sky,
    15,
  ),
  repeatShape(6, index => {
    const x = 130 + index * 85;
    const y = 110 + ((index * 97) % 130);
    return drawCircle(x, y, 27, '#FBC53170') + drawCircle(x, y, 13, yellow);
  }),
  drawShape('M670 90a58 58 0 1 0 38 92a52 52 0 0 1-38-92', yellow),
  drawShape('M70 460Q250 380 420 445T730 420V537H70z', '#245C4F'),
  drawShape('M120 537Q110 380 165 270Q205 400 215 537z', '#12281F'),
  ...[orange, pink, yellow].map((color, index) =>
    drawHouse(370 + index * 115, 520, 0.7, color),
  ),
);

export const colourWheel = drawOnPaper(
  3,
  ...[red, orange, yellow, green, blue, purple].map((color, index) =>
    transformShapes(
      `translate(400 300) rotate(${index * 60})`,
      drawShape('M8 5H215A212 212 0 0 1 112 184z', color),
      drawShape('M8 5H115A112 112 0 0 1 62 97z', '#FFFFFF70'),
      drawCircle(222, 75 + index * 6, 5 + index, color),
    ),
  ),
);

export const selfPortrait = drawOnPaper(
  -3,
  drawRectangle(170, 65, 460, 470, '#BFE6F7'),
  drawShape('M230 535Q240 410 400 410T570 535z', yellow),
  drawLine('M268 470H532M246 510H554', red, 14),
  repeatShape(11, index =>
    transformShapes(
      `translate(400 260) rotate(${index * 21 - 105})`,
      drawCircle(0, -128, 46, '#33241C'),
    ),
  ),
  drawLine('M400 380v40', '#B9784A', 56),
  drawCircle(400, 275, 122, '#B9784A'),
  ...[355, 445].map(
    x =>
      drawCircle(x, 250, 21, white) +
      drawCircle(x + 2, 252, 11, '#33241C') +
      drawLine(`M${x - 20} 215q20-14 40 0`, '#33241C'),
  ),
  drawLine('M400 268l-12 32h20', brown, 5),
  drawShape('M345 322H455Q400 400 345 322', white),
  drawRectangle(404, 322, 15, 17, '#33241C'),
  drawLine('M345 322H455Q400 400 345 322', red),
);

export const storyMap = drawOnPaper(
  1,
  drawLine(
    'M110 270H300C470 270 250 490 420 490S560 400 690 400',
    '#EBD3A5',
    34,
  ),
  drawHouse(170, 245, 0.95, yellow),
  drawHouse(250, 505, 0.95, '#C8935A'),
  drawHouse(630, 375, 1.35, red),
  drawTree(440, 290),
  drawSun(660, 120),
  drawNumerals(1, 255, 130, 1.2),
  drawNumerals(2, 150, 440, 1.2),
  drawNumerals(3, 525, 325, 1.2),
  repeatShape(3, index =>
    transformShapes(
      `translate(${545 + index * 72} ${505 - index * 14})`,
      drawShape('M-28-10l2-28l22 14h8l22-14l2 28z', pink),
      drawCircle(0, 0, 29, pink),
      drawCircle(0, 8, 12, '#DD6592'),
      drawLine('M-12-9v1M12-9v1M-4 8v1M4 8v1', graphite, 4),
    ),
  ),
);
