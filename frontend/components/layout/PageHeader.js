import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { HeaderBar } from './HeaderBar';
import { SupportButton } from './SupportButton';

/**
 * The header of a stacked page.
 * @param exit 'back', 'close' or 'none'
 * @param hasPresetBar false on a page that has its own exit from the sensory preset
 * @param children replaces the title text
 */
export function PageHeader({
  title,
  exit = 'back',
  onExit,
  variant,
  hasSupportButton = true,
  hasPresetBar,
  actions,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar hasPresetBar={hasPresetBar}>
      {exit !== 'none' && (
        <IconButton
          icon={exit === 'close' ? 'close' : 'arrow-left'}
          label={t(`common.${exit}`)}
          variant={variant}
          onPress={onExit ?? (() => navigation.goBack())}
          style={styles.exit}
        />
      )}
      <View style={styles.title}>
        {children}
        {Boolean(title) && (
          <Text variant="section" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {actions}
      {hasSupportButton && <SupportButton variant={variant} />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  exit: { marginRight: SPACING.tiny },
  title: { flex: 1 },
});
