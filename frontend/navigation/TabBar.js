import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACING } from '../styles/tokens';

export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.tones.GO.text : colors.textSecondary;
        const positionText = t('announcements.tabPosition', {
          position: index + 1,
          total: state.routes.length,
        });
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            // VoiceOver has no trait for the tab role.
            aria-valuetext={Platform.OS === 'ios' ? positionText : undefined}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.tones.GO.container : colors.surface },
              ]}
            >
              <Icon name={descriptors[key].options.icon} color={color} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACING.small },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.small },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
