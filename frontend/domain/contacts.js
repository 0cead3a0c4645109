import contactMessages from './contactMessages.gen.json';
import { getNextAvailableTime, hasQuietHours } from './quietHours';
import { compareValues, sortByField } from './sorting';
import { hasKnownOffset } from './timeZones';

export const MAX_CONTACT_COUNT = 20;
const RECENT_REQUEST_MS = 12 * 60 * 60 * 1000;

/** Returns the hours that the contact set, otherwise those that the member entered. */
export function getQuietHours({ contactQuietHours, quietStart, quietEnd, timezone }) {
  return contactQuietHours ?? { quietStart, quietEnd, timezone };
}

export function getPhoneNumber(contact) {
  return contact.method === 'sms' ? contact.address : contact.phoneNumber;
}

/**
 * Returns 'unsynced', 'notInvited', 'accepted', 'declined' or 'revoked', or, while the invite is
 * pending, its delivery: 'sending', 'queued', 'sent', 'refused' or 'failed'.
 */
export function getInviteStatus({ inviteState, inviteDelivery }) {
  if (!inviteState) return 'unsynced';
  return inviteState === 'pending' ? (inviteDelivery ?? 'sending') : inviteState;
}

/** Returns `{ status, availableAt? }`. status is 'available', 'quiet', 'unknownTimeZone' or an invite status. */
export function getAvailability(contact, now) {
  if (contact.inviteState !== 'accepted') return { status: getInviteStatus(contact) };
  const quietHours = getQuietHours(contact);
  if (hasQuietHours(quietHours) && !hasKnownOffset(quietHours.timezone, now))
    return { status: 'unknownTimeZone' };
  const availableAt = getNextAvailableTime(quietHours, now);
  return availableAt ? { status: 'quiet', availableAt } : { status: 'available' };
}

export function sortContacts(contacts) {
  return [...contacts].sort(
    (left, right) => left.name.localeCompare(right.name) || compareValues(left.id, right.id),
  );
}

/** Returns `{ contact, availability, request }` for each contact: available, then quiet, then the rest. */
export function listContactEntries(contacts, requests, now) {
  const recentRequests = sortByField(
    requests.filter(({ at }) => now - Date.parse(at) < RECENT_REQUEST_MS),
    'at',
  );
  const getRank = ({ availability }) => ({ available: 0, quiet: 1 })[availability.status] ?? 2;
  return sortContacts(contacts)
    .map((contact) => ({
      contact,
      availability: getAvailability(contact, now),
      request: recentRequests.findLast(({ contactId }) => contactId === contact.id),
    }))
    .sort((left, right) => getRank(left) - getRank(right));
}

/** Returns count of entries, in their order. Of the available contacts, the last asked are preferred. */
export function selectFeaturedEntries(entries, count) {
  const getAskedAt = ({ availability, request }) =>
    (availability.status === 'available' && request?.at) || '';
  const featuredEntries = [...entries]
    .sort((left, right) => compareValues(getAskedAt(right), getAskedAt(left)))
    .slice(0, count);
  return entries.filter((entry) => featuredEntries.includes(entry));
}

/** Returns the invite as the server words it, with linkText where the private link goes. */
export function buildInvitePreview({ role, memberName, linkText }) {
  const { invite, linkLine, fallbackName } = contactMessages;
  const values = { name: memberName.trim() || fallbackName, link: linkText };
  return `${invite[role].body}\n\n${linkLine}`.replace(/{{(\w+)}}/g, (_match, name) => values[name]);
}
