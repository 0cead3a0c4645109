export function ProjectField() {
  return null;
}
