export const RECEIVED_INVITE_SCREENS = {
  ReceivedInvites: () => require('../../pages/ReceivedInvites/ReceivedInvitesPage').ReceivedInvitesPage,
  OwnQuietHours: () => require('../../pages/ReceivedInvites/OwnQuietHoursPage').OwnQuietHoursPage,
};

export const CONTACT_SCREENS = {
  Contacts: () => require('../../pages/Contacts/ContactsPage').ContactsPage,
  ContactEditor: () => require('../../pages/ContactEditor/ContactEditorPage').ContactEditorPage,
  ...RECEIVED_INVITE_SCREENS,
};
