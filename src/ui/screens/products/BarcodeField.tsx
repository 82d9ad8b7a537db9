import type { ReactNode } from 'react';
import { TextField, useFormField } from '../../components';
import { useScanAction } from '../../components/scanner';
import { useOpenForResult } from '../../hooks';

export function BarcodeField({ name, label }: { name: string; label: string }): ReactNode {
  const openForResult = useOpenForResult();
  const { setValue } = useFormField<string>(name);
  const scanAction = useScanAction(() => openForResult('BarcodeScanner', {}, setValue));
  return (
    <TextField name={name} label={label} autoCapitalize="none" autoCorrect={false} action={scanAction} />
  );
}
