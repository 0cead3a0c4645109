import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../styles/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A tinted card with two choices. mainAction and secondaryAction hold the props of a Button. */
export function NoticeCard({ tone, icon, title, message, mainAction, secondaryAction }) {
  const color = useTheme().colors.tones[tone].text;
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} color={color} />
        <Text variant="button" role="heading" color={color} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="secondary" color={color}>
        {message}
      </Text>
      <View style={styles.actions}>
        <Button variant="inverse" isSmall {...mainAction} />
        <Button variant="link" tone={tone} isSmall {...secondaryAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.card, marginTop: SPACING.tiny },
});
