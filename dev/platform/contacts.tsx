import type { ReactNode } from 'react';
import type { Contact } from '../../src/core/parties';
import type { Contacts } from '../../src/platform';
import { PanelSection, SettingSwitch } from '../shell/PanelSection';
import { createDeviceSetting } from '../shell/state';
import { SystemDialog, presentSystemDialog } from '../shell/SystemDialog';
import { ADDRESS_BOOK } from './address-book';

const contactsPermission = createDeviceSetting('contactsPermission');

export function createBrowserContacts(): Contacts {
  return {
    async pickContact() {
      if (!contactsPermission.getValue()) return 'denied';
      return presentSystemDialog<Contact | 'cancelled'>((close) => (
        <SystemDialog title="Contacts" onCancel={() => close('cancelled')}>
          <div className="dev-list">
            {ADDRESS_BOOK.map((contact, contactIndex) => (
              <button key={contactIndex} className="dev-item" onClick={() => close(contact)}>
                <ContactSummary {...contact} />
              </button>
            ))}
          </div>
        </SystemDialog>
      ));
    },
  };
}

export function ContactsSection(): ReactNode {
  return (
    <PanelSection title="Contacts">
      <SettingSwitch label="Contacts permission" setting={contactsPermission} />
      <details>
        <summary>Sample address book</summary>
        <ul className="dev-list">
          {ADDRESS_BOOK.map((contact, contactIndex) => (
            <li key={contactIndex} className="dev-item">
              <ContactSummary {...contact} />
            </li>
          ))}
        </ul>
      </details>
    </PanelSection>
  );
}

function ContactSummary({ name, company, phones, emails }: Contact): ReactNode {
  const [title, ...details] = [name, company, ...[...phones, ...emails].map(({ value }) => value)].filter(
    Boolean,
  );
  return (
    <>
      <strong>{title}</strong>
      <span className="dev-hint">{details.join(' · ')}</span>
    </>
  );
}
