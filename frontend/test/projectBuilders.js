import { saveItem } from '../domain/changes';
import { createTestId } from './builders';

export function buildProject(fields) {
  return saveItem('project', {
    id: createTestId(),
    title: 'Move house',
    start: '2027-02-01',
    end: '2027-02-20',
    ...fields,
  });
}

export function buildMiniGoal(project, fields) {
  return saveItem('miniGoal', {
    id: createTestId(),
    projectId: project.id,
    title: 'Book the van',
    due: '2027-02-15',
    done: false,
    ...fields,
  });
}
