import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LABEL_COUNT, listLabelProducts } from '../../../core/documents';
import { EmptyState, QueryScreen, Screen } from '../../components';
import { useDatabaseQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { LabelForm } from './LabelForm';

export function LabelsScreen({ navigation, route }: ScreenProps<'Labels'>): ReactNode {
  const { t } = useTranslation();
  const title = t('labels.title');
  return (
    <QueryScreen title={title} query={useDatabaseQuery(listLabelProducts, route.params)}>
      {(products) =>
        products?.length ? (
          <LabelForm products={products} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="barcode"
              title={t(products ? 'labels.empty' : 'labels.tooManyProducts')}
              message={
                products
                  ? t('labels.emptyHint')
                  : t('labels.tooManyProductsHint', { maxLabelCount: MAX_LABEL_COUNT })
              }
              action={{ label: t('labels.backToProducts'), onPress: () => navigation.goBack() }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
