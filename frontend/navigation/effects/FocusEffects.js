export function FocusEffects() {
  return null;
}
