import { StyleSheet, View } from 'react-native';
import { SensoryIconButton } from '../sensory/SensoryButton';
import { Text } from '../Text';
import { HeaderBar } from './HeaderBar';
import { SupportButton } from './SupportButton';

export function TabHeader({ title, subtitle }) {
  return (
    <HeaderBar>
      <View style={styles.text}>
        <Text variant="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <SensoryIconButton />
      <SupportButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
