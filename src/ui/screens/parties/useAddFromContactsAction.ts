import { useTranslation } from 'react-i18next';
import { type PartyKind, convertContactToParty } from '../../../core/parties';
import type { IconAction } from '../../components';
import { usePlatform } from '../../hooks';
import type { Routes } from '../../routes';

/** Calls `openForm` with the picked contact's details, or with none where permission is denied. */
export function useAddFromContactsAction(
  kind: PartyKind,
  openForm: (params: Routes['PartyEdit']) => void,
): IconAction {
  const { t } = useTranslation();
  const { contacts } = usePlatform();

  async function addFromContacts(): Promise<void> {
    const contact = await contacts.pickContact();
    if (contact === 'cancelled') return;
    if (contact === 'denied') openForm({ initialValues: { kind }, isContactsAccessDenied: true });
    else openForm({ initialValues: { ...convertContactToParty(contact), kind } });
  }

  return { label: t('devices.addFromContacts'), icon: 'contacts-outline', onPress: addFromContacts };
}
