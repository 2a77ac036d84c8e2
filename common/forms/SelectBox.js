import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { spacing } from '../theme/theme';
import { useInputStyles } from './useInputStyles';

/** The closed appearance of a select: its current `valueLabel`, or `placeholder` without one. */
export default function SelectBox({ valueLabel, placeholder, icon, iconColor, isInvalid }) {
  const inputStyles = useInputStyles();

  return (
    <View style={[inputStyles.box, styles.box, isInvalid && inputStyles.invalid]}>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <AppText color={valueLabel ? 'text' : 'textSecondary'} style={styles.value}>
        {valueLabel || placeholder}
      </AppText>
      <Icon name="chevron-down" size={18} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.sm },
  value: { flex: 1, fontSize: 16 },
});
