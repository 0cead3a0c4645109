import { StyleSheet, View } from 'react-native';
import { SensoryIconButton } from '../sensory/SensoryButton';
import { Text } from '../Text';
import { HeaderBar } from './HeaderBar';
import { SupportButton } from './SupportButton';

// The header does not scroll, so its text grows less than the page's.
const MAX_FONT_SCALE = 1.3;

export function TabHeader({ title, subtitle }) {
  return (
    <HeaderBar>
      <View style={styles.text}>
        <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
