import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/theme';

/** Holds a screen's primary action above the keyboard and the home indicator. */
export default function ScreenFooter({ onLayout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={onLayout}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
