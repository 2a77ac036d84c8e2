import { StyleSheet, View } from 'react-native';
import { tones } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent' }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
