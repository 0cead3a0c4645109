import { StyleSheet, View } from 'react-native';
import { HEADER_MAX_FONT_SCALE } from '../../styles/tokens';
import { SensoryIconButton } from '../sensory/SensoryButton';
import { Text } from '../Text';
import { HeaderBar } from './HeaderBar';
import { SupportButton } from './SupportButton';

export function TabHeader({ title, subtitle }) {
  return (
    <HeaderBar>
      <View style={styles.text}>
        <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {subtitle}
        </Text>
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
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
