import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAppError } from '../../../core/lib';
import { type Category, type CategoryInput, deleteCategory } from '../../../core/products';
import { Screen } from '../../components';
import { useFeedback, useStore } from '../../hooks';
import { translateError } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { CategoryBrowser } from './CategoryBrowser';
import { CategoryDialog } from './CategoryDialog';

export function CategoryListScreen({ navigation }: ScreenProps<'CategoryList'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { confirmAction, showActions, showMessage } = useFeedback();
  const [editedCategory, setEditedCategory] = useState<CategoryInput>();

  function showProducts(categoryId: string): void {
    navigation.navigate('ProductList', { filter: { categoryId } });
  }

  async function requestDeletion({ id, name }: Category): Promise<void> {
    try {
      await store.runCommand(deleteCategory, id);
      showMessage(t('common.deletedNamed', { name }));
    } catch (error) {
      if (!isAppError(error, 'categoryInUse')) throw error;
      const isConfirmed = await confirmAction({
        title: t('common.cannotDelete'),
        message: translateError(t, error),
        confirmLabel: t('categories.showProducts'),
      });
      if (isConfirmed) showProducts(id);
    }
  }

  function showCategoryActions(category: Category): void {
    const { id, name } = category;
    showActions({
      title: name,
      actions: [
        {
          label: t('categories.showProducts'),
          icon: 'package-variant-closed',
          onPress: () => showProducts(id),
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
          onPress: () => requestDeletion(category),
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
