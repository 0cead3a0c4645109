import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useChangeAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../styles/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** The top of one step in a sequence: a segmented bar, then the step's icon, position and title. */
export function StepProgress({ stepIndex, stepCount, icon, title, titleVariant = 'title' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const positionText = t('common.stepCount', { position: stepIndex + 1, total: stepCount });
  useChangeAnnouncement(`${positionText}, ${title}`);
  return (
    <>
      <View style={styles.bar} aria-hidden>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.divider },
            ]}
          />
        ))}
      </View>
      <View style={styles.heading}>
        <IconTile icon={icon} size={56} />
        <View style={styles.text}>
          <Text variant="secondary">{positionText}</Text>
          <Text variant={titleVariant}>{title}</Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6, marginVertical: SPACING.tiny },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.round },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
