export function buildFlares() {
  return [];
}
