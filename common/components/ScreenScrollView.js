import { createContext, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme/theme';

/** Provides `scrollToView(view)` of the enclosing ScreenScrollView, or null outside one. */
export const ScrollToViewContext = createContext(null);

/** The scrolling body of a screen. It keeps the focused input above the keyboard and the footer. */
export default function ScreenScrollView({ footerHeight = 0, onRefresh, contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.fill}
    >
      <View ref={contentRef} collapsable={false} style={[styles.fill, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
