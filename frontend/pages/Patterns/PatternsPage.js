export function PatternsPage() {
  return null;
}
