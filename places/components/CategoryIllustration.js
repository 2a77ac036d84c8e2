import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { hashText } from '../../common/services/hashText';
import { useTheme } from '../../common/theme/useTheme';
import { GLOW_COLOR, MOTIFS } from './illustrationMotifs';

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

const TREES_PATH = 'M34 72l8 15h-6v9h-4v-9h-6ZM127 78l6 12h-4.5v7h-3v-7H121Z';

/** Fills its parent with a scene for `category`. `seed` selects the motif and the landscape. */
function CategoryIllustration({ category, seed }) {
  const isDark = useTheme().colorScheme === 'dark';
  const palette = PALETTES[category];
  const hash = hashText(seed);
  const motif = MOTIFS[category][hash % MOTIFS[category].length];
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
      <G transform={hash % 2 === 0 ? 'translate(160 0) scale(-1 1)' : undefined}>
        <Circle cx={118} cy={40 + (hash % 7)} r={8} fill={GLOW_COLOR} opacity={0.9} />
        <Path d={HORIZON_PATHS[(hash % 11) % HORIZON_PATHS.length]} fill={horizonColor} />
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
