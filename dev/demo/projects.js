export function buildProjects() {
  return [];
}
