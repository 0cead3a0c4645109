// SVG path data for the charts. One path holds every mark of a colour, so a year is a few native views.
import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../../styles/tokens';

const CARD_BORDER_WIDTH = 1;
const DOT_RADIUS = 2;

/** Returns the width inside a card. It is known on the first render, and the same for every chart. */
export function useChartWidth() {
  return useWindowDimensions().width - 2 * (SPACING.page + SPACING.card + CARD_BORDER_WIDTH);
}

/** Returns the path of a rectangle whose corner radius is at most maxRadius. */
export function buildBarPath({ x, y, width, height, maxRadius }) {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const buildCorner = (xSign, ySign) => `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M${x + radius} ${y}`,
    `h${innerWidth}${buildCorner(1, 1)}`,
    `v${innerHeight}${buildCorner(-1, 1)}`,
    `h${-innerWidth}${buildCorner(-1, -1)}`,
    `v${-innerHeight}${buildCorner(1, -1)}z`,
  ].join('');
}

/** Returns the path of one bar for each run of columns that hold a flare day. */
export function buildFlarePath(columns, chartWidth, barProps) {
  const columnWidth = chartWidth / columns.length;
  const flags = [...columns.map((days) => days.some(({ hasFlare }) => hasFlare)), false];
  return flags
    .map((hasFlare, index) => {
      if (!hasFlare || flags[index - 1]) return '';
      const width = (flags.indexOf(false, index) - index) * columnWidth;
      return buildBarPath({ x: index * columnWidth, width, ...barProps });
    })
    .join('');
}

/** Returns the path through points, each `{ x, y }` or null. A null breaks the line, and a lone point is a dot. */
export function buildLinePath(points) {
  return points
    .map((point, index) => {
      if (!point) return '';
      if (points[index - 1]) return `L${point.x} ${point.y}`;
      return points[index + 1] ? `M${point.x} ${point.y}` : buildDotPath(point);
    })
    .join('');
}

function buildDotPath({ x, y }) {
  return buildBarPath({
    x: x - DOT_RADIUS,
    y: y - DOT_RADIUS,
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    maxRadius: DOT_RADIUS,
  });
}
