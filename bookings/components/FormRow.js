import { StyleSheet, View } from 'react-native';
import Field from '../../common/forms/Field';
import { useScrollOnFocus } from '../../common/forms/useScrollOnFocus';
import { spacing } from '../../common/theme/theme';

/** Wraps a ListGroup row that edits `field`, from useFormField, and shows its error below. */
export default function FormRow({ field, children }) {
  const rowRef = useScrollOnFocus(field.setFocusTarget);

  return (
    <View ref={rowRef} collapsable={false}>
      {children}
      {field.error && <Field error={field.error} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
