import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowGroup } from '../base';

interface CreateRowProps {
  label: string;
  searchText: string | undefined;
  onCreate: (name: string) => unknown;
}

/** Heads a picker, and creates the missing record with the search text as its name. */
export function CreateRow({ label, searchText = '', onCreate }: CreateRowProps): ReactNode {
  const { t } = useTranslation();
  const name = searchText.trim();
  return (
    <RowGroup>
      <ListRow
        title={name ? t('common.createNamed', { name }) : label}
        titleColor="primary"
        leading={<Avatar icon="plus" />}
        onPress={() => onCreate(name)}
      />
    </RowGroup>
  );
}
