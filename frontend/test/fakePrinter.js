export function createFakePrinter() {
  return {};
}
