import { categoryColors, themes, tones } from '../../common/theme/theme.js';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TOKEN_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger', 'warning'].flatMap((foreground) => [
    { foreground, background: 'background' },
    { foreground, background: 'surface' },
  ]),
  ...Object.values(tones),
  { foreground: 'onAccent', background: 'accent' },
];

test.each(Object.values(themes))(
  'text in the $colorScheme theme has a contrast of 4.5',
  ({ colors }) => {
    const weakPairs = TOKEN_PAIRS.filter(
      ({ foreground, background }) =>
        getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(weakPairs).toEqual([]);
  },
);

test.each(Object.entries(categoryColors))(
  'initials on the %s colour have a contrast of 4.5',
  (_, color) => {
    expect(getContrast(themes.dark.colors.onCategory, color)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
