export function CommunicationCardRow() {
  return null;
}
