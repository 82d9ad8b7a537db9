import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Category, type CategoryInput, deleteCategory } from '../../../core/products';
import { Screen } from '../../components';
import { useFeedback, useStore } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { CategoryBrowser } from './CategoryBrowser';
import { CategoryDialog } from './CategoryDialog';

export function CategoryListScreen({ navigation }: ScreenProps<'CategoryList'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showActions, showMessage } = useFeedback();
  const [editedCategory, setEditedCategory] = useState<CategoryInput>();

  function showCategoryActions({ id, name }: Category): void {
    showActions({
      title: name,
      actions: [
        {
          label: t('categories.showProducts'),
          icon: 'package-variant-closed',
          onPress: () => navigation.navigate('ProductList', { filter: { categoryId: id } }),
        },
        {
          label: t('categories.rename'),
          icon: 'pencil-outline',
          onPress: () => setEditedCategory({ id, name }),
        },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          async onPress() {
            await store.runCommand(deleteCategory, id);
            showMessage(t('common.deletedNamed', { name }));
          },
        },
      ],
    });
  }

  return (
    <Screen
      title={t('categories.title')}
      floatingAction={{ label: t('common.add'), onPress: () => setEditedCategory({ name: '' }) }}
    >
      <CategoryBrowser onPress={showCategoryActions} />
      {editedCategory && (
        <CategoryDialog initialValues={editedCategory} onClose={() => setEditedCategory(undefined)} />
      )}
    </Screen>
  );
}
