import { createRuntimePermission, type RuntimePermissionStandIn } from '@/dev/stand-ins/runtime-permission';
import type { SystemUi } from '@/dev/stand-ins/system-ui';
import type { Contact, ContactBook } from '@/lib/services/assistant/contact-book';

export interface ContactBookStandIn extends ContactBook, RuntimePermissionStandIn {
  contacts: Contact[];
}

/** Returns a contact whose given name is the first word of `displayName`, and whose family name is the rest. */
export function createContact(displayName: string, number = '98765 43210', overrides: Partial<Contact> = {}): Contact {
  const [givenName, ...familyNames] = displayName.split(' ');
  return {
    id: displayName,
    displayName,
    givenName,
    familyName: familyNames.join(' '),
    nicknames: [],
    isStarred: false,
    phoneNumbers: [{ number, label: 'mobile' }],
    ...overrides,
  };
}

const SAMPLE_CONTACTS = [
  createContact('Mom', '98765 43210', { isStarred: true }),
  createContact('Papa', '98765 43211'),
  createContact('Ravi Kumar', '98765 43212'),
  createContact('Priya Sharma', '', {
    phoneNumbers: [
      { number: '98765 43213', label: 'mobile' },
      { number: '020 2612 3456', label: 'work' },
    ],
  }),
  createContact('Priya Nair', '98765 43214'),
  createContact('राजेश वर्मा', '98765 43215'),
  createContact('Camille Laurent', '+33 6 39 98 12 34'),
  createContact('Jean Camille', '+33 6 39 98 56 78'),
  createContact('Felix Müller', '+49 171 3920012'),
  createContact('Anjali Mehta', '', { phoneNumbers: [] }),
];

export function createContactBook(systemUi: SystemUi): ContactBookStandIn {
  const permission = createRuntimePermission(systemUi, 'Contacts', 'Allow Almari to access your contacts?');
  return {
    ...permission,
    contacts: [...SAMPLE_CONTACTS],
    async listContacts() {
      if ((await permission.getPermissionStatus()) !== 'granted') throw new Error('READ_CONTACTS is not granted');
      return this.contacts;
    },
    // The simulated SIM is Indian.
    async formatInternationalNumber(number) {
      const digits = number.replace(/\D/g, '');
      if (number.startsWith('+')) return `+${digits}`;
      return /^0?\d{10}$/.test(digits) ? `+91${digits.slice(-10)}` : null;
    },
  };
}
