import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../base';

interface ArchivedChipProps {
  isArchived: boolean | undefined;
  onChange: (changes: { isArchived: boolean }) => void;
}

/** Switches a list between its active and its archived records. */
export function ArchivedChip({ isArchived = false, onChange }: ArchivedChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={t('common.archived')}
      isSelected={isArchived}
      onPress={() => onChange({ isArchived: !isArchived })}
    />
  );
}
