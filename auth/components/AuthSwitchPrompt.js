import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import TextButton from '../../common/components/TextButton';
import { spacing } from '../../common/theme/theme';

export default function AuthSwitchPrompt({ question, actionLabel, onAction }) {
  return (
    <View style={styles.prompt}>
      <AppText color="textSecondary">{question}</AppText>
      <TextButton label={actionLabel} variant="bodyStrong" onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
