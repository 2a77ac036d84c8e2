import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import Icon from '../components/Icon';
import { tones } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

/** `icon` on a disc that a dotted trail passes through. */
export default function StateIllustration({ icon, tone = 'accent', height }) {
  const { colors } = useTheme();
  const foreground = colors[tones[tone].foreground];
  const background = colors[tones[tone].background];
  const width = (height * 200) / 120;

  return (
    <View aria-hidden style={[styles.container, { width, height }]}>
      <Svg width={width} height={height} viewBox="0 0 200 120" style={StyleSheet.absoluteFill}>
        <Path
          d="M10 92C30 104 44 92 38 80S44 60 60 70M140 52C158 62 170 52 165 42S172 24 186 30"
          fill="none"
          stroke={foreground}
          strokeOpacity={0.55}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.1 7"
        />
        <Circle cx={100} cy={60} r={54} fill={background} opacity={0.5} />
        <Circle cx={100} cy={60} r={42} fill={background} />
        <Circle cx={190} cy={32} r={4} fill={foreground} opacity={0.7} />
        <Path d="M26 40C24 28 32 20 44 20C44 32 38 40 26 40Z" fill={foreground} opacity={0.35} />
        <Path
          d="M160 100C160 91 166 86 175 87C174 96 169 101 160 100Z"
          fill={foreground}
          opacity={0.25}
        />
      </Svg>
      <Icon name={icon} size={height * 0.32} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
