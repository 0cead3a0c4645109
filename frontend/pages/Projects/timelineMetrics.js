// The timeline's vertical geometry: an axis, then lanes that each hold a label above a bar, then the Today marker.
import { MIN_TARGET_SIZE } from '../../styles/tokens';

const AXIS_HEIGHT = 12;
export const BAR_HEIGHT = 26;
const LANE_HEIGHT = MIN_TARGET_SIZE + BAR_HEIGHT - 4;
export const TODAY_MARKER_HEIGHT = 24;
/** Lanes have a fixed height, so their text grows less than the page's. ProjectDetails has it at full size. */
export const MAX_FONT_SCALE = 1.3;

export function getLaneTop(laneIndex) {
  return AXIS_HEIGHT + laneIndex * LANE_HEIGHT;
}

export function getBarCenterY(laneIndex) {
  return getLaneTop(laneIndex + 1) - BAR_HEIGHT / 2;
}

export function getChartHeight(laneCount) {
  return getLaneTop(laneCount) + 12 + TODAY_MARKER_HEIGHT;
}
