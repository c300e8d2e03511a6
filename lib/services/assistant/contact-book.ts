import type { PermissionStatus } from '@/lib/services/core/app-environment';

export interface PhoneNumber {
  number: string;
  /** `mobile`, `home`, `work`, another Android type, or the user's own label. */
  label: string;
}

export interface Contact {
  id: string;
  displayName: string;
  givenName: string;
  familyName: string;
  nicknames: string[];
  isStarred: boolean;
  phoneNumbers: PhoneNumber[];
}

export interface ContactBook {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listContacts(): Promise<Contact[]>;
  /** Returns `number` in E.164, taking a missing country code from the SIM, or `null` when it is not valid. */
  formatInternationalNumber(number: string): Promise<string | null>;
}
