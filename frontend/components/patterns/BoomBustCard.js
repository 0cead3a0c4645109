export function BoomBustCard() {
  return null;
}
