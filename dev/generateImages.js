import ionicons from '@iconify-json/ion/icons.json' with { type: 'json' };
import path from 'node:path';
import sharp from 'sharp';
import { LOGO_LEAF_PATH, LOGO_TRAIL_PATH } from '../functions/domain/logoPaths.js';
import { CATEGORY_ICONS } from '../common/theme/categoryIcons.js';
import { categoryColors, themes } from '../common/theme/theme.js';
import { ROOT_DIRECTORY } from './stack/paths.js';

// Draws every image in assets/ from the theme and the mark. Run `npm run images` after changing either.

const { colors } = themes.dark;
const ICON_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#1F4A2E"/><stop offset="1" stop-color="${colors.onAccent}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

function writeImage(fileName, pixelSize, content, { isOpaque = false, height = 100 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" 
    height="${(pixelSize * height) / 100}" viewBox="0 0 100 ${height}">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  return (isOpaque ? image.removeAlpha() : image).toFile(
    path.join(ROOT_DIRECTORY, 'assets', fileName),
  );
}

function drawMark(color, scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-51 -49)">
    <mask id="trail"><rect width="100" height="100" fill="white"/><path d="${LOGO_TRAIL_PATH}"/></mask>
    <path d="${LOGO_LEAF_PATH}" fill="${color}" mask="url(#trail)"/>
  </g>`;
}

function drawPin(category) {
  return `
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%"><feGaussianBlur stdDeviation="2.5"/></filter>
    <circle cx="50" cy="53" r="40" opacity="0.35" filter="url(#shadow)"/>
    <circle cx="50" cy="50" r="38" fill="${categoryColors[category]}" stroke="white" stroke-width="5"/>
    <svg x="30" y="30" width="40" height="40" viewBox="0 0 512 512" color="${colors.onCategory}">
      ${ionicons.icons[CATEGORY_ICONS[category]].body}
    </svg>`;
}

function drawWidgetPreview({ height, category, pinBox, lineBoxes }) {
  const lineColors = [colors.accent, colors.text, colors.textSecondary];
  const [pinX, pinY, pinSize] = pinBox;
  const lines = lineBoxes.map(
    ([x, y, width, lineHeight], index) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${lineHeight}" rx="${lineHeight / 2}" fill="${lineColors[index]}"/>`,
  );
  return `<rect width="100" height="${height}" rx="${height / 7 + 2}" fill="${colors.surface}"/>
    <g transform="translate(${pinX} ${pinY}) scale(${pinSize / 100})">${drawPin(category)}</g>
    ${lines.join('')}`;
}

const nearestWidgetPreview = drawWidgetPreview({
  height: 100,
  category: 'restaurant',
  pinBox: [8, 8, 30],
  lineBoxes: [
    [11, 58, 38, 5],
    [11, 69, 74, 8],
    [11, 83, 52, 5],
  ],
});
const newestWidgetPreview = drawWidgetPreview({
  height: 30,
  category: 'accommodation',
  pinBox: [4, 5, 20],
  lineBoxes: [
    [28, 7, 24, 2.5],
    [28, 13, 58, 4],
    [28, 20.5, 40, 2.5],
  ],
});

await Promise.all([
  writeImage('widget-nearest.png', 360, nearestWidgetPreview),
  writeImage('widget-newest.png', 720, newestWidgetPreview, { height: 30 }),
  // The App Store rejects an icon with an alpha channel.
  writeImage('icon.png', 1024, ICON_BACKGROUND + drawMark(colors.accent, 0.76), { isOpaque: true }),
  writeImage('adaptive-icon.png', 1024, drawMark(colors.accent, 0.5)),
  writeImage('notification-icon.png', 96, drawMark('white', 1.1)),
  writeImage('splash-dark.png', 512, drawMark(colors.accent, 0.9)),
  writeImage('splash-light.png', 512, drawMark(themes.light.colors.accent, 0.9)),
  ...Object.keys(CATEGORY_ICONS).map((category) =>
    writeImage(`pins/${category}.png`, 120, drawPin(category)),
  ),
]);
