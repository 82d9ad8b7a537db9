import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getParty, hasRole } from '../../../core/parties';
import { findLastSupplier } from '../../../core/reordering';
import { PickerField, useFormField } from '../../components';
import { useDatabaseQuery, useOpenForResult, useRecord } from '../../hooks';

const FIELD_NAME = 'preferredSupplierId';

export function PreferredSupplierField({ productId }: { productId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const openForResult = useOpenForResult();
  const { value, setValue } = useFormField<string | null>(FIELD_NAME);
  const supplier = useRecord(getParty, value);
  const { data: lastSupplier } = useDatabaseQuery(findLastSupplier, productId);
  const label = t('reordering.preferredSupplier');

  function getHint(): string | undefined {
    if (value === null && lastSupplier) return t('reordering.lastSupplierHint', { name: lastSupplier.name });
    if (supplier && (supplier.isArchived || !hasRole(supplier.kind, 'supplier')))
      return t('reordering.inactiveSupplierHint', { name: supplier.name });
    return undefined;
  }

  return (
    <PickerField
      name={FIELD_NAME}
      label={label}
      text={value === null ? t('reordering.lastSupplier') : supplier?.name}
      hint={getHint()}
      onClear={value === null ? undefined : () => setValue(null)}
      onPress={() => openForResult('PartyPicker', { role: 'supplier' }, setValue)}
    />
  );
}
