import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const PALETTES = {
  dusk: {
    sky: ['#33456B', '#C9818A', '#FFC98B'],
    sun: '#FFF1CF',
    ridges: ['#B07C8C', '#7C6283', '#41566A', '#24463F', '#132B23'],
    trail: '#F3C48D',
  },
  dawn: {
    sky: ['#8CC7DE', '#D5EBE0', '#FFF0C4'],
    sun: '#FFFDF2',
    ridges: ['#A5C8C2', '#74AE9B', '#47906C', '#276B45', '#14452B'],
    trail: '#F2E3B3',
  },
};

const RIDGE_PATHS = [
  'M0 160L38 128L62 142L112 92L146 126L168 114L214 158L262 166L318 120L346 138L390 108V300H0Z',
  'M0 176L44 156L86 174L138 146L196 182L250 176L300 186L352 154L390 168V300H0Z',
  'M0 204C50 178 96 184 150 200S250 184 300 194S360 204 390 192V300H0Z',
  'M0 222C60 204 120 226 190 220S320 202 390 226V300H0Z',
  'M0 246C70 232 130 250 200 262S330 262 390 244V300H0Z',
];

const TRAIL_PATH =
  'M272 192C258 197 296 201 292 208S250 216 256 226S330 236 322 260L284 264' +
  'C300 244 232 244 238 226S284 212 283 207S250 197 268 192Z';

const TREE_PATH = 'M0 -34L8 -18H4L12 -5H2V3H-2V-5H-12L-4 -18H-8Z';
const TREE_TRANSFORMS = [
  'translate(348 254) scale(1.3)',
  'translate(372 250) scale(1.7)',
  'translate(20 243) scale(1.2)',
  'translate(42 241) scale(0.85)',
];

/** Fills its parent with a trail through mountains. `variant` is `dusk` or `dawn`. */
export default function LandscapeIllustration({ variant }) {
  const { sky, sun, ridges, trail } = PALETTES[variant];
  const gradientId = useId();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 300"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset="0.55" stopColor={sky[1]} />
          <Stop offset="0.9" stopColor={sky[2]} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={190} fill={`url(#${gradientId})`} />
      <Circle cx={250} cy={142} r={62} fill={sun} opacity={0.14} />
      <Circle cx={250} cy={142} r={42} fill={sun} opacity={0.24} />
      <Circle cx={250} cy={142} r={25} fill={sun} />
      <Path
        d="M176 96q6-6 10 0q4-6 10 0M204 108q4-4 7 0q3-4 7 0"
        fill="none"
        stroke={ridges[2]}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      {RIDGE_PATHS.slice(0, -1).map((path, index) => (
        <Path key={path} d={path} fill={ridges[index]} />
      ))}
      <Path d={TRAIL_PATH} fill={trail} opacity={0.85} />
      <G fill={ridges.at(-1)}>
        <Path d={RIDGE_PATHS.at(-1)} />
        {TREE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={TREE_PATH} transform={transform} />
        ))}
      </G>
    </Svg>
  );
}
