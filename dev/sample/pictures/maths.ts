import {
  addShadow,
  COLORS,
  drawCircle,
  drawLine,
  drawNumerals,
  drawOnDesk,
  drawOnPaper,
  drawRectangle,
  drawShape,
  repeatShape,
  transformShapes,
} from './drawing';

const { blue, graphite, green, orange, purple, red, white, yellow } = COLORS;

function drawTower(x: number, colors: string[]): string {
  const blocks = colors.map((color, index) =>
    transformShapes(
      `translate(${x + ((index * 7) % 12)} ${456 - index * 56})`,
      drawRectangle(0, 0, 96, 55, color),
      drawCircle(48, 27, 20, white),
      drawNumerals(index + 1, 48, 16, 0.7),
    ),
  );
  return (
    blocks.join('') +
    drawShape(`M${x} ${511 - colors.length * 56}h108l-54-58z`, '#C8935A')
  );
}

export const blockTowers = drawOnDesk(
  '#E8EEFB',
  drawTower(170, [red, yellow]),
  drawTower(345, [blue, green, blue, green]),
  drawTower(520, [purple, orange, yellow, purple, orange, yellow]),
);

export const numberLine = drawOnPaper(
  1.5,
  drawNumerals('27+35=62', 400, 95, 1.9),
  drawLine('M85 410H715', graphite),
  repeatShape(
    3,
    index =>
      drawLine(
        `M${120 + index * 155} 400q78-170 155 0l-22-14m22 14l4-26`,
        blue,
      ) + drawNumerals('+10', 197 + index * 155, 262),
  ),
  drawLine('M585 400q45-110 90 0l-20-14m20 14l5-24', red),
  drawNumerals('+5', 630, 292),
  ...[27, 37, 47, 57, 62].map((value, index) => {
    const x = Math.min(120 + index * 155, 675);
    return (
      drawLine(`M${x} 398v26`, graphite) + drawNumerals(value, x, 445, 1.1)
    );
  }),
);

export const tenFrames =
  drawOnPaper(
    0,
    ...[85, 275].map(y =>
      drawLine(
        `M200 ${y}h400v160h-400zm0 80h400m-400-80${'m80 0v160m0-160'.repeat(4)}`,
        graphite,
        4,
      ),
    ),
    drawNumerals('8+5=13', 400, 470, 1.7),
  ) +
  addShadow(
    repeatShape(13, index => {
      const row = Math.floor(index / 5);
      return drawCircle(
        240 + (index % 5) * 80,
        row < 2 ? 125 + row * 80 : 315,
        28,
        index < 8 ? red : yellow,
      );
    }),
  );

const pizzaQuarter = [
  drawShape('M6 6H196A190 190 0 0 1 6 196z', orange),
  drawShape('M6 6H172A166 166 0 0 1 6 172z', yellow),
  drawCircle(50, 52, 20, red),
  drawCircle(124, 48, 18, red),
  drawCircle(54, 124, 18, red),
  drawLine('M96 96l16 12M88 24l4 12', green, 9),
].join('');

export const fractionPizza = drawOnPaper(
  -2.5,
  repeatShape(3, index =>
    transformShapes(`translate(320 305) rotate(${index * 90})`, pizzaQuarter),
  ),
  drawLine('M328 297V112A188 188 0 0 1 514 297z', graphite, 2),
  drawNumerals('3/4', 630, 330, 2.2),
);

export const barChart = drawOnPaper(
  1,
  repeatShape(
    5,
    index =>
      drawLine(`M150 ${470 - index * 90}H700`, '#C9D6E6', 2) +
      drawNumerals(index * 2, 115, 455 - index * 90, 0.9),
  ),
  ...Object.entries({ [red]: 7, [yellow]: 4, [purple]: 2, [orange]: 5 }).map(
    ([color, count], index) =>
      drawRectangle(
        190 + index * 128,
        470 - count * 45,
        90,
        count * 45,
        color,
      ) +
      drawCircle(235 + index * 128, 516, 21, color) +
      drawLine(`M${235 + index * 128} 497l8-11`, green),
  ),
  drawLine('M150 85V470H710', graphite),
);
