import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../styles/tokens';

/**
 * The frame of every page: a fixed header, scrolling content, and a footer that stays above the keyboard.
 * @param hero full-width content that scrolls above children
 * @param isScrollable false when children bring their own list
 * @param isTab true when the tab bar covers the bottom inset
 * @param scrollKey a new value returns the content to its top
 */
export function Page({ header, hero, footer, isScrollable = true, isTab, scrollKey, children }) {
  const { background: backgroundColor } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          key={scrollKey}
          tabIndex={0}
          bounces={!hero}
          bottomOffset={footerHeight + SPACING.large}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: SPACING.page + (footer ? 0 : bottomInset) }}
        >
          {hero}
          <View style={styles.content}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor, paddingBottom: bottomInset + SPACING.gap }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingTop: SPACING.small },
});
