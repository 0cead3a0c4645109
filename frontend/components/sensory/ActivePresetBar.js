import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useSensoryEpisode } from '../../hooks/useSensoryEpisode';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PRESET_ICON } from './presetIcon';

/** Names the preset that is on, and turns it off. */
export function ActivePresetBar() {
  const { t } = useTranslation();
  const { text, container } = useTheme().colors.tones.Stop;
  const { activePreset, endEpisode } = useSensoryEpisode();
  if (!activePreset) return null;

  return (
    <View style={[styles.bar, { backgroundColor: container }]}>
      <Icon name={PRESET_ICON} size={18} color={text} />
      <Text
        variant="secondary"
        color={text}
        numberOfLines={1}

        style={styles.name}
      >
        {t('sensory.isOn', { name: activePreset.name })}
      </Text>
      <Touchable aria-label={t('sensory.turnOffLabel')} onPress={endEpisode} style={styles.exit}>
        <Text variant="label" color={text}>
          {t('sensory.turnOff')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.card,
    borderRadius: RADIUS.round,
  },
  name: { flex: 1 },
  exit: { justifyContent: 'center', paddingHorizontal: SPACING.card },
});
