import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { PresetThemeProvider } from '../../context/ThemeContext';
import { ZONES } from '../../domain/zone';
import { ZONE_ICONS } from '../../styles/icons';
import { SPACING } from '../../styles/tokens';
import { describePreset } from './describePreset';

/** A card drawn in the palette of preset, whatever the page around it uses. */
export function PresetSample({ preset }) {
  const { t } = useTranslation();
  return (
    <PresetThemeProvider preset={preset}>
      <Card style={styles.card}>
        <Text variant="cardTitle">{t('sensory.editor.sample')}</Text>
        <Text variant="secondary">{describePreset(preset, t)}</Text>
        <View style={styles.chips} aria-hidden>
          {ZONES.map((zone) => (
            <Chip key={zone} tone={zone} icon={ZONE_ICONS[zone]} label={t(`zones.${zone}`)} />
          ))}
        </View>
      </Card>
    </PresetThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, marginTop: SPACING.small },
});
