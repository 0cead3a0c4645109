export function QuestThemeRow() {
  return null;
}
