export function SensoryEffects() {
  return null;
}
