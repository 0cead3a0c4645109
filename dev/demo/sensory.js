export function buildSensoryHistory() {
  return [];
}
