import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

export default function Toast({ message, icon = 'checkmark-circle', actionLabel, onAction }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
        <Icon name={icon} color="background" />
        <AppText variant="label" color="background" style={styles.message}>
          {message}
        </AppText>
        {actionLabel && (
          <TextButton label={actionLabel} variant="row" color="background" onPress={onAction} />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
