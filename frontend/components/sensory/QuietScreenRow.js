export function QuietScreenRow() {
  return null;
}
