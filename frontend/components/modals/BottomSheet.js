import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ToastHost } from '../toast';

/** The base of every modal. It is a native modal, so it holds focus and closes on Android's back. */
export function BottomSheet({ visible, onClose, title, children }) {
  const { t } = useTranslation();
  const { colors, reduceMotion } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reduceMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.large }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.background }]} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <Text variant="cardTitle" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.zoneCard, borderTopRightRadius: RADIUS.zoneCard },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.page,
    paddingBottom: SPACING.gap,
  },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
});
