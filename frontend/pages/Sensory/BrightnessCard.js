import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { MIN_BRIGHTNESS, clampBrightness } from '../../domain/sensory';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import { formatBrightness } from './describePreset';

const BRIGHTNESS_STEP = 0.05;

/** A brightness slider, with step buttons as its tap alternative. */
export function BrightnessCard({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('sensory.brightness');
  const valueText = formatBrightness(value, t);
  const changeValue = (brightness) => onChange(clampBrightness(brightness));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="secondary">{valueText}</Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          variant="plain"
          label={t('common.decrease', { name: label })}
          onPress={() => changeValue(value - BRIGHTNESS_STEP)}
        />
        <Slider
          // The native slider ignores aria-* props.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-label={label}
          aria-valuemin={100 * MIN_BRIGHTNESS}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * value)}
          aria-valuetext={valueText}
          tapToSeek
          minimumValue={MIN_BRIGHTNESS}
          maximumValue={1}
          step={BRIGHTNESS_STEP}
          value={value}
          onValueChange={changeValue}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          variant="plain"
          label={t('common.increase', { name: label })}
          onPress={() => changeValue(value + BRIGHTNESS_STEP)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.small },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.gap },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
});
