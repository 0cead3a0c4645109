import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { getPhoneNumber } from './contacts';
import { createQuietHoursValues, toQuietHours, validateQuietHours } from './quietHoursForm';
import { getLimits, isEmailAddress, validateText } from './validation';

/** Returns the `{ number, displayNumber }` of text as it is dialled in region, or null. number is E.164. */
export function parsePhoneNumber(text, region) {
  const parsedNumber = parsePhoneNumberFromString(text, region || undefined);
  if (!parsedNumber?.isPossible() || parsedNumber.ext) return null;
  return { number: parsedNumber.number, displayNumber: parsedNumber.formatInternational() };
}

/** @param contact the stored contact, or undefined for a new one */
export function createContactValues(contact, { role = 'buddy', memberName, deviceTimeZone }) {
  const storedNumber = (contact && getPhoneNumber(contact)) ?? '';
  return {
    name: contact?.name ?? '',
    role: contact?.role ?? role,
    method: contact?.method ?? 'sms',
    phoneText: parsePhoneNumber(storedNumber)?.displayNumber ?? storedNumber,
    email: contact?.method === 'push' ? contact.address : '',
    preferences: contact?.preferences ?? '',
    memberName,
    ...createQuietHoursValues(contact, deviceTimeZone),
  };
}

/** Returns where the invite goes: an E.164 number or a lower-case email. It is undefined for an invalid number. */
function getAddress({ method, phoneText, email }, region) {
  return method === 'sms' ? parsePhoneNumber(phoneText, region)?.number : email.trim().toLowerCase();
}

/** Tells whether saving values asks for consent, which a new contact and a changed address both do. */
export function isNewAddress(values, contact, region) {
  return !contact || contact.address.toLowerCase() !== getAddress(values, region);
}

export function validateContact(values, { region, otherContacts }) {
  const limits = getLimits('contact');
  const isSms = values.method === 'sms';
  const address = getAddress(values, region);
  const duplicate = otherContacts.find((contact) => contact.address.toLowerCase() === address);
  const duplicateError = duplicate && { key: 'contactEditor.duplicate', name: duplicate.name };
  const isPhoneInvalid =
    (isSms || values.phoneText.trim() !== '') && !parsePhoneNumber(values.phoneText, region);
  return {
    name: validateText(values.name, limits.name, 'contactEditor.nameRequired'),
    phoneText: isPhoneInvalid ? { key: 'contactEditor.phoneInvalid' } : isSms && duplicateError,
    email: !isSms && (isEmailAddress(address) ? duplicateError : { key: 'signIn.emailInvalid' }),
    preferences: validateText(values.preferences, limits.preferences),
    memberName: validateText(values.memberName, getLimits('user').displayName),
    ...validateQuietHours(values),
  };
}

/** Returns the fields to store for valid values. A new address drops the consent that the old one gave. */
export function toContactFields(values, contact, region) {
  return {
    name: values.name.trim(),
    role: values.role,
    method: values.method,
    address: getAddress(values, region),
    phoneNumber: (values.method === 'push' && parsePhoneNumber(values.phoneText, region)?.number) || null,
    preferences: values.preferences.trim(),
    ...toQuietHours(values),
    ...(isNewAddress(values, contact, region) && { inviteState: undefined, contactQuietHours: undefined }),
  };
}
