export function ContactEffects() {
  return null;
}
