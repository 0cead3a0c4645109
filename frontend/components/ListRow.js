import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row for a ListCard. With onPress, its icon and text are one control that ends in a chevron.
 * `leading` and `trailing` sit outside that control, so they can be controls themselves.
 */
export function ListRow({ icon, tone, title, subtitle, leading, trailing, onPress, ...touchableProps }) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View style={styles.row}>
      {leading}
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 58 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 10 },
  text: { flex: 1 },
  trailing: { maxWidth: '50%', marginLeft: SPACING.gap, paddingVertical: SPACING.gap },
});
