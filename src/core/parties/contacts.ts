import type { Party } from './model';

export interface ContactEntry {
  value: string;
  /** In the phone's words, such as "mobile". */
  label?: string;
  isPrimary?: boolean;
}

/** A contact of the phone's address book. Any part can be empty. */
export interface Contact {
  name: string;
  company: string;
  phones: ContactEntry[];
  emails: ContactEntry[];
  addresses: ContactEntry[];
}

/** Fills each field with the primary entry, or else the first. The other entries are kept in the notes. */
export function convertContactToParty({ name, company, ...contact }: Contact): Partial<Party> {
  const [phone, ...otherPhones] = rankEntries(contact.phones, /[^\p{N}]/gu);
  const [email, ...otherEmails] = rankEntries(contact.emails, /\s/g);
  const [address, ...otherAddresses] = rankEntries(contact.addresses, /\s/g);
  const notes = [...otherPhones, ...otherEmails, ...otherAddresses]
    .map(({ label, value }) => `${label ? `${label}: ` : ''}${value.replaceAll('\n', ', ')}`)
    .join('\n');
  const partyName = name || company;
  return {
    name: partyName,
    company: company === partyName ? '' : company,
    phone: phone?.value,
    email: email?.value,
    address: address?.value,
    notes,
  };
}

/** Drops empty entries, and the repeats that linked accounts add, which differ only in `ignoredPattern` or case. */
function rankEntries(entries: ContactEntry[], ignoredPattern: RegExp): ContactEntry[] {
  const entriesByKey = new Map<string, ContactEntry>();
  for (const entry of [...entries.filter(({ isPrimary }) => isPrimary), ...entries]) {
    const key = entry.value.replace(ignoredPattern, '').toLowerCase();
    if (key && !entriesByKey.has(key)) entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()];
}
