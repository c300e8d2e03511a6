import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { ContactBook } from '@/lib/services/assistant/contact-book';
import { convertPermissionResponse } from '@/platform/permission-status';

import { assistantModule } from './assistant-module';

// On Android nicknames are EXTRA_NAMES; NICKNAME is an iOS field.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.EXTRA_NAMES,
  ContactField.IS_FAVOURITE,
  ContactField.PHONES,
] as const;

export const contactBook: ContactBook = {
  getPermissionStatus: async () => convertPermissionResponse(await getPermissionsAsync()),
  requestPermission: async () => convertPermissionResponse(await requestPermissionsAsync()),
  listContacts: async () =>
    (await Contact.getAllDetails(FIELDS)).map((details) => ({
      id: details.id,
      displayName: details.fullName ?? '',
      givenName: details.givenName ?? '',
      familyName: details.familyName ?? '',
      nicknames: (details.extraNames ?? []).flatMap(({ name }) => name ?? []),
      isStarred: Boolean(details.isFavourite),
      phoneNumbers: (details.phones ?? []).flatMap(({ number, label }) =>
        number ? { number, label: label ?? '' } : [],
      ),
    })),
  formatInternationalNumber: (number) => assistantModule.formatInternationalNumber(number),
};
