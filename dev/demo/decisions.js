export function buildDecisions() {
  return [];
}
