import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CreateRow, Screen } from '../../components';
import { useCloseWithResult } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { CategoryBrowser } from './CategoryBrowser';
import { CategoryDialog } from './CategoryDialog';

export function CategoryPickerScreen({ route }: ScreenProps<'CategoryPicker'>): ReactNode {
  const { t } = useTranslation();
  const closeWithResult = useCloseWithResult<'CategoryPicker'>();
  const [newName, setNewName] = useState<string>();
  return (
    <Screen title={t('categories.category')}>
      <CategoryBrowser
        renderHeader={(searchText) =>
          !route.params.isFilter && (
            <CreateRow label={t('categories.newCategory')} searchText={searchText} onCreate={setNewName} />
          )
        }
        onPress={(category) => closeWithResult(category.id)}
      />
      {newName !== undefined && (
        <CategoryDialog
          initialValues={{ name: newName }}
          onSaved={closeWithResult}
          onClose={() => setNewName(undefined)}
        />
      )}
    </Screen>
  );
}
