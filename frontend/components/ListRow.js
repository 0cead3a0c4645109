import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LARGE_FONT_SCALE = 1.5;
// The width of a long word in a title, at font scale 1.
const MIN_TEXT_WIDTH = 90;

/**
 * A row for a ListCard. With onPress, its icon and text are one control that ends in a chevron.
 * `leading` and `trailing` sit outside that control, so they can be controls themselves.
 * With large text, a wide `trailing` moves below the text.
 */
export function ListRow({
  icon,
  tone,
  title,
  titleLineCount,
  subtitle,
  leading,
  trailing,
  onPress,
  ...touchableProps
}) {
  const { fontScale } = useWindowDimensions();
  const canWrap = Boolean(trailing) && fontScale >= LARGE_FONT_SCALE;
  const contentStyle = [
    styles.content,
    canWrap && { minWidth: MIN_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
  ];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View style={[styles.row, canWrap && styles.wrappingRow]}>
      {leading}
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 58 },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 10 },
  text: { flex: 1 },
  trailing: { maxWidth: '50%', marginLeft: SPACING.gap, paddingVertical: SPACING.gap },
});
