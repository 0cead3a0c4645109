import en from '../locales/en';
import apiRules from './apiRules.gen.json';
import { getRecordName, getSyncStatus } from './syncStatus';

const REJECTED_RECORD = { rejection: { code: 'invalid_record' } };

test.each([
  ['synced', {}],
  ['syncing', { lastSyncedAt: null }],
  ['syncing', { pendingRecords: [{}, REJECTED_RECORD] }],
  ['rejected', { pendingRecords: [REJECTED_RECORD] }],
  ['offline', { errorCode: 'network' }],
  ['storage', { errorCode: 'storage' }],
  ['failed', { errorCode: 'rate_limited' }],
  ['expired', { isExpired: true, errorCode: 'unauthorized' }],
])('the status is %s for %j', (expectedStatus, state) => {
  expect(getSyncStatus({ lastSyncedAt: new Date(0), pendingRecords: [], ...state })).toBe(expectedStatus);
});

test('a companion message is not quoted', () => {
  expect(getRecordName({ type: 'companionMessage', data: { text: 'Private' } })).toBeUndefined();
});

test('every record type has a name', () => {
  expect(Object.keys(en.syncStatus.types)).toEqual(expect.arrayContaining(Object.keys(apiRules.records)));
});
