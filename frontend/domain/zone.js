export const ZONES = ['GO', 'Caution', 'Stop'];
export const DEFAULT_STOP_THRESHOLD = 0.75;
export const CAUTION_THRESHOLD = 0.5;

/** Returns 'GO', 'Caution' or 'Stop' for `[{ score, stopThreshold }]`. */
export function computeZone(dimensionScores) {
  const strainedScores = dimensionScores
    .map(({ score }) => score)
    .filter((score) => score >= CAUTION_THRESHOLD);
  const strainedSum = strainedScores.reduce((sum, score) => sum + score, 0);
  const hasStopScore = dimensionScores.some(
    ({ score, stopThreshold = DEFAULT_STOP_THRESHOLD }) => score >= stopThreshold,
  );
  if (hasStopScore || strainedSum > 1) return 'Stop';
  return strainedScores.length > 0 ? 'Caution' : 'GO';
}

/** Returns 0, 0.5 or 1. A stop threshold below the caution threshold means that low values are strained. */
export function computeStrain(value, { caution, stop }) {
  const isAtOrBeyond = (threshold) => (stop < caution ? value <= threshold : value >= threshold);
  if (isAtOrBeyond(stop)) return 1;
  return isAtOrBeyond(caution) ? 0.5 : 0;
}

/** Returns the weighted mean strain of a non-empty `[{ strain, weight }]`. */
export function computeDimensionScore(answers) {
  const weightedStrain = answers.reduce((sum, { strain, weight }) => sum + strain * weight, 0);
  return weightedStrain / answers.reduce((sum, { weight }) => sum + weight, 0);
}

/** Returns 0 to 100, or null when the check-in has no scores. */
export function computeCapacity({ dimensionScores }) {
  const scores = Object.values(dimensionScores);
  if (scores.length === 0) return null;
  return Math.round(100 * (1 - scores.reduce((sum, score) => sum + score, 0) / scores.length));
}

/** Returns the zone that applies, or null. The member's selection overrides the computed zone. */
export function getEffectiveZone(checkIn) {
  return checkIn?.selectedZone ?? checkIn?.zone ?? null;
}
