// The current `Contact.presentPicker` opens the photo picker on Android 14, and returns only an identifier,
// which limited access on iOS may be unable to look up.
import {
  type Address,
  type ExistingContact,
  presentContactPickerAsync,
  requestPermissionsAsync,
} from 'expo-contacts/legacy';
import type { Contact } from '../../core/parties';
import type { Contacts } from '../contacts';
import { presentSystemDialog } from './system-dialog';

export function createExpoContacts(): Contacts {
  return {
    pickContact: () =>
      presentSystemDialog(async () => {
        // Android's picker reads the chosen contact without checking the permission.
        if (!(await requestPermissionsAsync()).granted) return 'denied';
        const contact = await presentContactPickerAsync();
        return contact ? toContact(contact) : 'cancelled';
      }),
  };
}

function toContact({ name, firstName, middleName, lastName, company, ...contact }: ExistingContact): Contact {
  return {
    // Despite its type, `name` can be absent.
    name: name || joinParts(' ', firstName, middleName, lastName),
    company: company ?? '',
    phones: (contact.phoneNumbers ?? []).map(({ label, isPrimary, number }) => ({
      label,
      isPrimary,
      value: number ?? '',
    })),
    emails: (contact.emails ?? []).map(({ label, isPrimary, email }) => ({
      label,
      isPrimary,
      value: email ?? '',
    })),
    addresses: (contact.addresses ?? []).map((address) => ({
      label: address.label,
      value: formatAddress(address),
    })),
  };
}

/** Gives "75011 Paris", but "Portland OR 97205" and "Leeds LS1 4AP". */
function formatAddress({ street, poBox, neighborhood, city, region, postalCode, country }: Address): string {
  const isCodeFirst = !region && /^\d/.test(postalCode ?? '');
  const locality = isCodeFirst ? joinParts(' ', postalCode, city) : joinParts(' ', city, region, postalCode);
  return joinParts('\n', street, poBox, neighborhood, locality, country);
}

function joinParts(separator: string, ...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(separator);
}
