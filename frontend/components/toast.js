import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTheme } from '../context/ThemeContext';
import { BUTTON_HEIGHT, MOTION_DURATION_MS, RADIUS, SPACING } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;
// Clears the tab bar and a page's footer, and leaves the header's Support button uncovered.
const BOTTOM_OFFSET = 132;

/** Shows and announces message. A toast with an action or an error stays longer. */
export function showToast({ message, actionLabel, onAction, isError }) {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = onAction || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'message', visibilityTime, props: { message, actionLabel, onAction } });
}

export function hideToast() {
  Toast.hide();
}

function ToastMessage({ message, actionLabel, onAction }) {
  const { colors } = useTheme();

  function runAction() {
    hideToast();
    onAction();
  }

  return (
    <View style={[styles.toast, { backgroundColor: colors.text, boxShadow: `0 4px 16px ${colors.shadow}` }]}>
      <Text variant="secondary" color={colors.background} numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="button" color={colors.background}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = { message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} /> };

/**
 * Displays toasts. A native modal covers the app's host, so it needs its own.
 * When a modal closes, its toast moves to the host below.
 */
export function ToastHost() {
  const visibleToast = useRef(null);
  const { bottom } = useSafeAreaInsets();
  const animationConfig = { type: 'timing', duration: useTheme().reduceMotion ? 0 : MOTION_DURATION_MS };

  useEffect(
    () => () => {
      if (visibleToast.current) Toast.show(visibleToast.current);
    },
    [],
  );

  return (
    <Toast
      onShow={(toast) => (visibleToast.current = toast)}
      onHide={() => (visibleToast.current = null)}
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
      animationConfig={animationConfig}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.gap,
    minHeight: BUTTON_HEIGHT,
    marginHorizontal: SPACING.page,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.option,
  },
  message: { flex: 1, marginVertical: SPACING.small },
  action: { justifyContent: 'center' },
});
