import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { computeZone } from '../../domain/zone';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useQuestionnaire } from '../../hooks/useQuestionnaire';
import { getDimensionIcon } from '../../styles/icons';
import { SPACING } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

const MIN_FILL_PERCENT = 12;
const MAX_SINGLE_ROW_COUNT = 5;
const MAX_COLUMN_COUNT = 4;

/** Returns the item width that spreads tileCount tiles evenly over their rows, or undefined for one row. */
function getMinItemWidth(tileCount) {
  if (tileCount <= MAX_SINGLE_ROW_COUNT) return undefined;
  const columnCount = Math.ceil(tileCount / Math.ceil(tileCount / MAX_COLUMN_COUNT));
  return `${100 / (columnCount + 0.5)}%`;
}

function DimensionTile({ dimension, score, minWidth }) {
  const { t } = useTranslation();
  const isSmall = useIsNarrowWindow();
  const { container, fill } =
    useTheme().colors.tones[computeZone([{ score, stopThreshold: dimension.stopThreshold }])];
  const capacity = Math.round(100 * (1 - score));
  const hasDefaultName = dimension.builtIn && dimension.name === t(`dimensions.${dimension.id}.name`);
  const name = hasDefaultName
    ? t([`dimensions.${dimension.id}.shortName`, `dimensions.${dimension.id}.name`])
    : dimension.name;
  return (
    <View
      accessible
      role="img"
      aria-label={t('zoneResult.tile', { name: dimension.name, capacity })}
      style={[styles.item, { minWidth }]}
    >
      <View style={[styles.tile, isSmall && styles.smallTile, { backgroundColor: container }]}>
        <View
          style={[styles.fill, { height: `${Math.max(capacity, MIN_FILL_PERCENT)}%`, backgroundColor: fill }]}
        />
        <Icon name={getDimensionIcon(dimension.id)} size={24} />
      </View>
      <Text variant="caption" align="center" numberOfLines={2}>
        {name}
      </Text>
    </View>
  );
}

/** One tile for each scored dimension of a check-in. A tile fills upward with what is left. */
export function DimensionTiles({ dimensionScores }) {
  const scoredDimensions = useQuestionnaire()
    .map(({ dimension }) => dimension)
    .filter(({ id }) => id in dimensionScores);
  if (scoredDimensions.length === 0) return null;
  return (
    <View style={styles.row}>
      {scoredDimensions.map((dimension) => (
        <DimensionTile
          key={dimension.id}
          dimension={dimension}
          score={dimensionScores[dimension.id]}
          minWidth={getMinItemWidth(scoredDimensions.length)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.tiny,
    rowGap: SPACING.gap,
    marginHorizontal: -SPACING.small,
  },
  item: { alignItems: 'center', gap: SPACING.tiny, maxWidth: 160 },
  tile: {
    width: 56,
    height: 56,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  smallTile: { width: 44, height: 44, borderRadius: 14 },
  fill: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
