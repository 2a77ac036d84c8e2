import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import StateIllustration from '../illustrations/StateIllustration';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Button from './Button';

/** An illustration, a sentence and the next action: for empty, guest, error and success states. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  actionIcon,
  isActionLoading,
  onAction,
  isCompact,
  children,
}) {
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!(isCompact && isShortScreen) && (
        <StateIllustration icon={icon} tone={tone} height={isCompact ? 76 : 132} />
      )}
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
      )}
      {actionLabel && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          size="compact"
          isLoading={isActionLoading}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { flexGrow: 0, gap: spacing.xs, paddingVertical: spacing.sm },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
