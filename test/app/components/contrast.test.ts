import { darkTheme, lightTheme } from '@/themes';

/** Relative luminance of a #RRGGBB color, as defined by WCAG 2.2. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minimumRatio, foregrounds, backgrounds) {
  return foregrounds
    .flatMap(foreground =>
      backgrounds.map(background => [foreground, background]),
    )
    .filter(pair => {
      const luminances = pair.map(color => getLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
    });
}

describe.each([lightTheme, darkTheme])('$scheme theme', ({ colors, tones }) => {
  const surfaces = [colors.page, colors.card, colors.subtle];
  const textColors = [colors.heading, colors.body, colors.secondary];

  test.each(Object.entries(tones))(
    'text has 4.5:1 on every surface and the %s tint',
    (_name, tone) => {
      expect(
        findPairsBelow(
          4.5,
          [...textColors, tone.text],
          [...surfaces, tone.tint],
        ),
      ).toEqual([]);
    },
  );

  test.each(Object.entries(tones))(
    'text has 4.5:1 on the %s fill',
    (_name, tone) => {
      expect(findPairsBelow(4.5, [tone.onFill], [tone.fill])).toEqual([]);
    },
  );

  test('control borders have 3:1 on every surface', () => {
    expect(
      findPairsBelow(3, [colors.fieldBorder, tones.primary.fill], surfaces),
    ).toEqual([]);
  });
});
