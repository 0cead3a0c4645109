// A change is what RecordStore.write takes. Domain functions return arrays of changes.

/** Creates the item, or merges its fields over the stored ones, which keeps fields that this version does not know. */
export function saveItem(type, { id, ...data }) {
  return { type, id, data };
}

export function deleteItem(type, id) {
  return { type, id, deleted: true };
}

/** Returns change stamped as early as possible, so that it loses to every version that this phone has not seen. */
export function backdateChange(change) {
  return { ...change, isBackdated: true };
}

/** Returns an id for a history record. The date prefix lets storage load history by month. */
export function createDatedId(localDate, uniqueId) {
  return `${localDate}:${uniqueId}`;
}
