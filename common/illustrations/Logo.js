import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';
import { LOGO_LEAF_PATH, LOGO_TRAIL_PATH } from '@wendwell/functions/domain/logoPaths';

export default function Logo({ size = 32 }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO_LEAF_PATH} fill={colors.accent} />
      <Path d={LOGO_TRAIL_PATH} fill={colors.background} />
    </Svg>
  );
}
