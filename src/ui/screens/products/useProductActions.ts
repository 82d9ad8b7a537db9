import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Product, deleteProduct, getProductUsage, setProductArchived } from '../../../core/products';
import { type Action, skipDiscardGuard, useAppNavigation, useRecordActions, useStore } from '../../hooks';

export function useProductActions(product: Product): Action[] {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  return useRecordActions(product, {
    setArchived: setProductArchived,
    deleteRecord: deleteProduct,
    async checkDeletion() {
      const { orderLineCount, movementCount } = await store.runQuery(getProductUsage, product.id);
      if (orderLineCount > 0)
        return { isBlocked: true, message: t('errors.productHasOrders', { name: product.name }) };
      if (movementCount > 0)
        return { hasHistory: true, message: t('products.deleteWithMovements', { count: movementCount }) };
      return { message: t('common.cannotUndo') };
    },
    onDeleted() {
      // The form sits on top of the product's detail screen, and both must close.
      const { routes } = navigation.getState();
      const screenCount = routes.length - routes.findLastIndex((route) => route.name === 'ProductDetail');
      navigation.dispatch(skipDiscardGuard(StackActions.pop(screenCount)));
    },
  });
}
