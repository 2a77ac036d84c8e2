import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import { ScrollToViewContext } from './ScreenScrollView';

/** A modal panel at the bottom of the screen, above the keyboard. It shows while it is mounted. */
export default function ModalSheet({ title, onClose, footer, isScrollable = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View aria-modal style={[styles.sheet, insetStyle, !isScrollable && styles.fullHeight]}>
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollToViewContext value={null}>
            {isScrollable ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </ScrollToViewContext>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1, padding: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
