import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { SPACING } from '../../styles/tokens';
import { ListCard } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

const FACTS = [
  { name: 'sent', icon: 'message-text-outline' },
  { name: 'destination', icon: 'server-outline' },
  { name: 'stored', icon: 'lock-outline' },
  { name: 'crisis', icon: 'lifebuoy', tone: 'Stop' },
];

/** States what the companion sends, where to, and what is kept. It accompanies every control that opts in. */
export function ConsentFacts() {
  const { t } = useTranslation();
  const { hostname: host } = new URL(useServices().http.baseURL);
  return (
    <ListCard>
      {FACTS.map(({ name, icon, tone }) => (
        <View key={name} style={styles.fact}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <Text variant="bodyStrong">{t(`companion.consent.facts.${name}.title`)}</Text>
            <Text variant="secondary">{t(`companion.consent.facts.${name}.detail`, { host })}</Text>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gap },
  text: { flex: 1 },
});
