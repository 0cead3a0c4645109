import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { HEADER_MAX_FONT_SCALE, MAX_FONT_SCALE, RADIUS, SPACING } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { MaxFontScaleContext, Text } from '../Text';
import { ToastHost } from '../toast';

function OpenSheet({ onClose, title, children }) {
  const { t } = useTranslation();
  const { colors, reduceMotion } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useChangeAnnouncement(title);
  // A native modal would cover the page that a link or a notification opens above this one.
  if (!isFocused) return null;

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
        {/* Not a Pressable, so that focus starts in the sheet. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.large }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.background }]} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <Text variant="cardTitle" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}
          >
            {/* A header can own a sheet. */}
            <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

/** The base of every modal. It is a native modal, so it holds focus and closes on Android's back. */
export function BottomSheet({ visible, ...sheetProps }) {
  return visible ? <OpenSheet {...sheetProps} /> : null;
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
