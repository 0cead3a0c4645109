import { backdateChange, deleteItem, saveItem } from './changes';
import { applyChange, markSynced, mergeServerRecord } from './recordVersions';

const EDIT_TIME_MS = Date.parse('2027-02-01T10:00:00Z');
const IMPORT_TIME_MS = Date.parse('2027-02-10T10:00:00Z');
const IMPORT_CHANGE = backdateChange(saveItem('task', { id: 'task', title: 'Imported' }));

test('a backdated change loses to an earlier edit on another phone', () => {
  const editedRecord = applyChange(
    undefined,
    saveItem('task', { id: 'task', title: 'Edited' }),
    EDIT_TIME_MS,
  );
  const importedRecord = applyChange(undefined, IMPORT_CHANGE, IMPORT_TIME_MS);

  expect(mergeServerRecord(importedRecord, editedRecord).data.title).toBe('Edited');
});

test('a backdated change wins over a deletion that this phone has seen', () => {
  const tombstone = markSynced(applyChange(undefined, deleteItem('task', 'task'), EDIT_TIME_MS));
  const importedRecord = applyChange(tombstone, IMPORT_CHANGE, IMPORT_TIME_MS);

  expect(mergeServerRecord(importedRecord, tombstone).data.title).toBe('Imported');
});
