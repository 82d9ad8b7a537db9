import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PartyInput, getParty, partySchema, saveParty, toPartyInput } from '../../../core/parties';
import { FormScreen, Notice, NumberField, QueryScreen, SegmentedField, TextField } from '../../components';
import { ContactFields } from '../../components/parties/ContactFields';
import { useCloseWithResult, useDatabaseQuery, useFeedback, useSettings, useStore } from '../../hooks';
import type { ScreenProps } from '../../routes';

export function PartyEditScreen({ route: { params } }: ScreenProps<'PartyEdit'>): ReactNode {
  const { t } = useTranslation();
  if ('partyId' in params) return <StoredPartyForm partyId={params.partyId} />;
  return (
    <PartyForm
      title={t(`parties.newParty.${params.initialValues.kind}`)}
      initialValues={toPartyInput(params.initialValues)}
      notice={params.isContactsAccessDenied && <Notice tone="warning" text={t('devices.contactsDenied')} />}
    />
  );
}

function StoredPartyForm({ partyId }: { partyId: string }): ReactNode {
  const { t } = useTranslation();
  const title = t('parties.editTitle');
  const partyQuery = useDatabaseQuery(getParty, partyId);
  return (
    <QueryScreen title={title} query={partyQuery}>
      {(party) => <PartyForm title={title} initialValues={toPartyInput(party)} />}
    </QueryScreen>
  );
}

interface PartyFormProps {
  title: string;
  initialValues: PartyInput;
  notice?: ReactNode;
}

function PartyForm({ title, initialValues, notice }: PartyFormProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { hasPaymentTracking } = useSettings();
  const { showMessage } = useFeedback();
  const closeWithResult = useCloseWithResult<'PartyEdit'>();
  const kindOptions = partySchema.shape.kind.options.map((value) => ({
    value,
    label: t(`parties.kind.${value}`),
  }));

  async function submitParty(values: PartyInput): Promise<string> {
    const partyId = await store.runCommand(saveParty, values);
    showMessage(t('common.savedNamed', { name: values.name }));
    return partyId;
  }

  return (
    <FormScreen
      title={title}
      schema={partySchema}
      initialValues={initialValues}
      onSubmit={submitParty}
      onSaved={closeWithResult}
    >
      {notice}
      <TextField
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={initialValues.name === ''}
      />
      <SegmentedField name="kind" label={t('parties.kindLabel')} options={kindOptions} />
      <TextField name="company" label={t('parties.company')} autoCapitalize="words" />
      <ContactFields />
      {hasPaymentTracking && (
        <NumberField
          name="paymentTermDays"
          label={t('payments.termsField')}
          hint={t('payments.termsHint')}
          inputMode="numeric"
        />
      )}
      <TextField name="notes" label={t('common.notes')} multiline />
    </FormScreen>
  );
}
