import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/theme';

/** The frame of a form control: `label` and `labelAccessory` above, `error` or `hint` below. */
export default function Field({ ref, label, labelAccessory, hint, error, style, children }) {
  useAnnouncement(error);

  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.text}>
            {label}
          </AppText>
          {labelAccessory}
        </View>
      )}
      {children}
      {error ? (
        <View role="alert" style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="danger" style={styles.errorIcon} />
          <AppText variant="secondary" color="danger" style={styles.text}>
            {error}
          </AppText>
        </View>
      ) : (
        Boolean(hint) && <AppText variant="secondary">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  errorRow: { flexDirection: 'row', gap: 6 },
  errorIcon: { marginTop: 1 },
  text: { flex: 1 },
});
