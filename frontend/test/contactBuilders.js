import { saveItem } from '../domain/changes';

/** Returns the change that stores an accepted buddy with no quiet hours. */
export function buildContact(fields) {
  return saveItem('contact', {
    id: 'robin',
    name: 'Robin',
    role: 'buddy',
    method: 'sms',
    address: '+14155550132',
    timezone: 'America/Chicago',
    inviteState: 'accepted',
    ...fields,
  });
}

export function buildReceivedInvite(fields) {
  return {
    id: 'invite',
    memberName: 'Alex',
    role: 'buddy',
    state: 'pending',
    canAccept: true,
    requests: [],
    ...fields,
  };
}
