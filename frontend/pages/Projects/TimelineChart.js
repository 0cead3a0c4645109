import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../context/ClockContext';
import { useTheme } from '../../context/ThemeContext';
import { getDateCenterX, getScrollOffset, getSpan, listTileIndexes } from '../../domain/timeline';
import { useSubscription } from '../../hooks/useSubscription';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';
import { formatProjectDate } from './describeProject';
import { MAX_FONT_SCALE, TODAY_MARKER_HEIGHT, getBarCenterY, getChartHeight } from './timelineMetrics';
import { TimelineTile } from './TimelineTile';

const SCROLL_THROTTLE_MS = 50;
const TODAY_MARKER_WIDTH = 56;

/** The touch targets over a lane's bar and milestones. Each opens the editor for its dates. */
const LaneTargets = memo(function LaneTargets({ lane: { project, miniGoals, index }, layout, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const top = getBarCenterY(index) - MIN_TARGET_SIZE / 2;
  const { x, width } = getSpan(layout, project, MIN_TARGET_SIZE);

  function openEditor(routeName, params) {
    onSelect(project.id);
    navigation.navigate(routeName, { projectId: project.id, ...params });
  }

  return (
    <>
      <Touchable
        aria-label={t('timeline.editDates', { title: project.title })}
        onPress={() => openEditor('ProjectEditor')}
        style={[styles.target, { top, left: x, width }]}
      />
      {miniGoals.map(({ id, title, due }) => (
        <Touchable
          key={id}
          aria-label={t('timeline.editMiniGoal', { title, date: formatProjectDate(due, today) })}
          onPress={() => openEditor('MiniGoalEditor', { miniGoalId: id })}
          style={[styles.target, { top, left: getDateCenterX(layout, due) - MIN_TARGET_SIZE / 2 }]}
        />
      ))}
    </>
  );
});

/** The scrolling part of the timeline. It scrolls to anchorDate when that or the layout's scale changes. */
export function TimelineChart({ lanes, layout, anchorDate, scrollOffset, onScroll, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { canEdit } = useSubscription();
  const today = useToday();
  const scrollRef = useRef(null);
  const anchorOffset = getScrollOffset(layout, anchorDate);
  const todayMarkerLeft = getDateCenterX(layout, today) - TODAY_MARKER_WIDTH / 2;

  const scrollToAnchor = useCallback(
    () => scrollRef.current?.scrollTo({ x: anchorOffset, animated: false }),
    [anchorOffset],
  );
  useEffect(() => {
    scrollToAnchor();
  }, [scrollToAnchor]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="timeline"
      horizontal
      focusable
      bounces={false}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.x)}
      onContentSizeChange={scrollToAnchor}
    >
      <View style={[styles.content, { width: layout.width, height: getChartHeight(lanes.length) }]}>
        {listTileIndexes(layout, scrollOffset).map((tileIndex) => (
          <TimelineTile key={tileIndex} tileIndex={tileIndex} lanes={lanes} layout={layout} />
        ))}
        <View style={[styles.todayMarker, { left: todayMarkerLeft, backgroundColor: colors.text }]}>
          <Text variant="captionStrong" color={colors.background} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('timeline.today')}
          </Text>
        </View>
        {canEdit &&
          lanes.map((lane) => (
            <LaneTargets key={lane.project.id} lane={lane} layout={layout} onSelect={onSelect} />
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden' },
  target: { position: 'absolute' },
  todayMarker: {
    position: 'absolute',
    bottom: 0,
    width: TODAY_MARKER_WIDTH,
    height: TODAY_MARKER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
