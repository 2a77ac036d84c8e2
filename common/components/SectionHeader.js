import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import TextButton from './TextButton';

export default function SectionHeader({ title, actionLabel, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {actionLabel && <TextButton label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  title: { flex: 1 },
});
