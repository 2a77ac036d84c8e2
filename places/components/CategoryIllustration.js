import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { hashText } from '../../common/services/hashText';
import { useTheme } from '../../common/theme/useTheme';

const LIGHT_COLOR = '#FFF8EC';
const GLOW_COLOR = '#FFD27A';

// Each palette runs from the lightest shade of the category's colour to the darkest.
const PALETTES = {
  accommodation: ['#DCE8FF', '#B3CBFA', '#7AA7FF', '#4A70C4', '#2F4785', '#1D2C55'],
  restaurant: ['#FFE9D6', '#FFCBA1', '#FF9F5A', '#CF6D35', '#8A4526', '#4F2A1C'],
  activity: ['#D5F5EF', '#9EE4D9', '#3FD0C0', '#229488', '#17625D', '#113B3C'],
  ngo: ['#FFE3EB', '#FFBFD2', '#FF8FB1', '#C85A81', '#843A5A', '#4B2439'],
  other: ['#EDE4FF', '#D9C7FF', '#C4A7FF', '#8668CC', '#57428C', '#322756'],
};

const HORIZON_PATHS = [
  'M0 78L26 54L46 68L74 42L104 70L128 52L160 76V120H0Z',
  'M0 66C24 46 48 50 72 66S126 44 160 62V120H0Z',
  'M0 58L22 66L40 48L66 72L100 60L122 38L160 70V120H0Z',
];

// A motif is a list of [path, fill], where a numeric fill is an index into the palette.
const MOTIFS = {
  accommodation: [
    [
      ['M92 48h7v16h-7Z', 3],
      ['M58 68L80 49L102 68V95H58Z', LIGHT_COLOR],
      ['M50 69L80 42L110 69L106 74L80 51L54 74Z', 2],
      ['M65 95V80a6 6 0 0 1 12 0V95Z', 4],
      ['M84 75h11v11H84Z', GLOW_COLOR],
    ],
    [
      ['M80 38L110 95H50Z', 2],
      ['M80 50L103 95H57Z', LIGHT_COLOR],
      ['M74 95V81h12V95Z', 4],
      ['M80 62L87 75H73Z', GLOW_COLOR],
    ],
  ],
  restaurant: [
    [
      ['M61 70a19 13 0 0 1 38 0Z', GLOW_COLOR],
      ['M53 69h54c0 12-8 20-17 23v3H70v-3c-9-3-17-11-17-23Z', LIGHT_COLOR],
      ['M54.5 76h51l-2 4h-47Z', 2],
      [
        'M71 53c-6-7 4-9 0-16c8 6-1 10 0 16ZM81 51c-6-8 4-11 0-19c8 7-1 12 0 19ZM91 53c-6-7 4-9 0-16c8 6-1 10 0 16Z',
        2,
      ],
    ],
    [
      ['M96 64h6a10 10 0 0 1 0 20h-9v-5h9a5 5 0 0 0 0-10h-6Z', LIGHT_COLOR],
      ['M58 59h40v16a16 16 0 0 1-16 16h-8a16 16 0 0 1-16-16Z', LIGHT_COLOR],
      ['M58 66h40v5H58ZM52 91h52c-2 4-6 5-10 5H62c-4 0-8-1-10-5Z', GLOW_COLOR],
      ['M73 54c-6-8 4-11 0-19c8 7-1 12 0 19ZM84 54c-6-7 4-9 0-16c8 6-1 10 0 16Z', 2],
    ],
  ],
  activity: [
    [
      ['M77.5 42h5v54h-5Z', 2],
      ['M62 47h36l8 7l-8 7H62Z', LIGHT_COLOR],
      ['M96 65H63l-8 7l8 7h33Z', GLOW_COLOR],
      ['M68 52.5h24v3H68ZM67 70.5h22v3H67Z', 4],
    ],
    [
      ['M44 95L78 46L93 68L99 62L118 95Z', 2],
      ['M78 46L88 61L82 59L78 65L73 59L67 62Z', LIGHT_COLOR],
      ['M77 30h2v17h-2Z', 3],
      ['M79 30l13 4.5l-13 4.5Z', GLOW_COLOR],
      ['M66 95c4-7 20-7 18-12s-10-4-6-11c0 6 12 5 11 12s-10 7-11 11Z', LIGHT_COLOR],
    ],
  ],
  ngo: [
    [
      ['M49 95V85a11 11 0 0 1 22 0V95ZM53 64a7 7 0 1 0 14 0a7 7 0 1 0-14 0Z', GLOW_COLOR],
      ['M89 95V85a11 11 0 0 1 22 0V95ZM93 64a7 7 0 1 0 14 0a7 7 0 1 0-14 0Z', GLOW_COLOR],
      ['M66 96V84a14 14 0 0 1 28 0V96ZM72 59a8 8 0 1 0 16 0a8 8 0 1 0-16 0Z', LIGHT_COLOR],
      ['M80 46c-16-10-8-21 0-13c8-8 16 3 0 13Z', 2],
    ],
    [
      ['M78 66h4v30h-4Z', LIGHT_COLOR],
      [
        'M79 90c-12 0-19-6-19-15c11 0 19 5 19 15ZM81 86c11 0 18-5 18-14c-11 0-18 5-18 14Z',
        GLOW_COLOR,
      ],
      ['M80 70c-36-20-18-46 0-28c18-18 36 8 0 28Z', 2],
    ],
  ],
  other: [
    [
      ['M58 60h3v35h-3ZM99 60h3v35h-3ZM56 80h48v15H56Z', LIGHT_COLOR],
      ['M60 44h40l10 16a7.5 6 0 0 1-15 0a7.5 6 0 0 1-15 0a7.5 6 0 0 1-15 0a7.5 6 0 0 1-15 0Z', 3],
      ['M70 44h10v16a7.5 6 0 0 1-15 0ZM90 44h10l10 16a7.5 6 0 0 1-15 0Z', LIGHT_COLOR],
      ['M65 80a6 6 0 0 1 12 0ZM82 80a6 7 0 0 1 12 0Z', GLOW_COLOR],
    ],
    [
      ['M69 46h22v4c-6 6-2 10 4 14c10 8 6 24-4 31H69c-10-7-14-23-4-31c6-4 10-8 4-14Z', LIGHT_COLOR],
      ['M60 73h40v8H60Z', 3],
      ['M66 77l4-3l4 3l-4 3ZM76 77l4-3l4 3l-4 3ZM86 77l4-3l4 3l-4 3Z', GLOW_COLOR],
    ],
  ],
};

const TREES_PATH = 'M34 72l8 15h-6v9h-4v-9h-6ZM127 78l6 12h-4.5v7h-3v-7H121Z';

/** Fills its parent with a scene for `category`. `seed` selects the motif and the landscape. */
function CategoryIllustration({ category, seed }) {
  const isDark = useTheme().colorScheme === 'dark';
  const palette = PALETTES[category];
  const hash = hashText(seed);
  const motif = MOTIFS[category][hash % 2];
  const [skyColor, horizonColor, groundColor] = isDark
    ? [palette[5], palette[4], palette[3]]
    : [palette[0], palette[1], palette[3]];

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 160 120"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={160} height={120} fill={skyColor} />
      <G transform={hash % 5 < 2 ? 'translate(160 0) scale(-1 1)' : undefined}>
        <Circle cx={118} cy={40 + (hash % 7)} r={8} fill={GLOW_COLOR} opacity={0.9} />
        <Path d={HORIZON_PATHS[hash % 3]} fill={horizonColor} />
        <Path d="M0 98C40 88 120 88 160 98V120H0Z" fill={groundColor} />
        <Path d={TREES_PATH} fill={groundColor} />
      </G>
      {motif.map(([path, fill]) => (
        <Path key={path} d={path} fill={palette[fill] ?? fill} />
      ))}
    </Svg>
  );
}

export default memo(CategoryIllustration);
