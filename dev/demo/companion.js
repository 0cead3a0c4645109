export function buildConversation() {
  return [];
}
