import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/theme';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';

/**
 * The frame of a screen: safe areas, header, padded scrolling body and `footer`.
 * With `isScrollable` false, `children` fill the body unpadded, for a list that scrolls by itself.
 */
export default function Screen({
  title,
  headerVariant,
  headerRight,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    // ScreenScrollView and ScreenFooter avoid the keyboard by themselves.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable && !footer}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title !== undefined && (
        <ScreenHeader title={title} variant={headerVariant} right={headerRight} />
      )}
      {isScrollable ? (
        <ScreenScrollView
          footerHeight={footerHeight}
          onRefresh={onRefresh}
          contentStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
