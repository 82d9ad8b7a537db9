import type { Contact } from '../core/parties';

export interface Contacts {
  /** Asks for permission, then opens the system's contact picker. */
  pickContact: () => Promise<Contact | 'denied' | 'cancelled'>;
}
