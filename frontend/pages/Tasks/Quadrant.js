import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';
import { DraggableTask } from './DraggableTask';

/** A quadrant's first tasks. Its header opens the full list, which also has the routines that are done. */
export const Quadrant = memo(function Quadrant({
  quadrant,
  shownTasks,
  taskCount,
  isCompact,
  drag,
  onAddRequest,
  onMoveRequest,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, icon, tone } = quadrant;
  const { text: color, container } = useTheme().colors.tones[tone];
  const { sourceId, targetId, quadrantRefs } = drag;
  const openList = () => navigation.navigate('OpenTasks', { quadrantId: id });

  const stackingStyle = useAnimatedStyle(() => ({ zIndex: sourceId.get() === id ? 1 : 0 }));
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: targetId.get() === id && sourceId.get() !== id ? 1 : 0,
  }));

  return (
    <Animated.View
      ref={quadrantRefs[id]}
      testID={`quadrant-${id}`}
      style={[
        styles.quadrant,
        isCompact ? styles.halfWidth : styles.fullWidth,
        { backgroundColor: container },
        stackingStyle,
      ]}
    >
      <Animated.View
        testID={`highlight-${id}`}
        style={[styles.highlight, { borderColor: color }, highlightStyle]}
      />
      <Touchable
        aria-label={t('matrix.openQuadrant', { quadrant: name, count: taskCount })}
        onPress={openList}
        style={styles.header}
      >
        <View style={styles.titleRow}>
          <Icon name={icon} size={18} color={color} />
          <Text variant="button" color={color} style={styles.title}>
            {quadrant.urgency}
          </Text>
        </View>
        <View style={styles.titleRow}>
          <Text variant="caption" color={color} style={styles.title}>
            {quadrant.load}
          </Text>
          <Icon name="chevron-right" size={16} color={color} />
        </View>
      </Touchable>
      {shownTasks.map((task) => (
        <DraggableTask
          key={task.id}
          task={task}
          quadrantId={id}
          outlineColor={color}
          isCompact={isCompact}
          drag={drag}
          onMoveRequest={onMoveRequest}
        />
      ))}
      {taskCount > shownTasks.length && (
        <Button
          variant="link"
          tone={tone}
          isSmall
          label={t('matrix.seeAll', { count: taskCount })}
          onPress={openList}
          style={styles.seeAll}
        />
      )}
      {taskCount === 0 && (
        <Touchable
          aria-label={t('matrix.addTo', { quadrant: name })}
          onPress={() => onAddRequest(quadrant.fields)}
          style={styles.add}
        >
          <Icon name="plus-circle-outline" size={28} color={color} />
        </Touchable>
      )}
    </Animated.View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  quadrant: { gap: 6, padding: SPACING.small, borderRadius: RADIUS.card },
  halfWidth: { flexBasis: '40%', flexGrow: 1, minHeight: 216 },
  fullWidth: { flexBasis: '100%' },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  header: { justifyContent: 'center', paddingLeft: 6, paddingVertical: SPACING.tiny },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  title: { flexShrink: 1 },
  seeAll: { marginTop: -6, marginBottom: -SPACING.small, paddingHorizontal: 0 },
  add: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
