import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../forms';

/** The fields that a party and the trader's own company share. */
export function ContactFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="email"
        label={t('parties.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField name="phone" label={t('parties.phone')} inputMode="tel" />
      <TextField name="address" label={t('parties.address')} multiline />
      <TextField name="taxId" label={t('parties.taxId')} autoCapitalize="characters" autoCorrect={false} />
    </>
  );
}
