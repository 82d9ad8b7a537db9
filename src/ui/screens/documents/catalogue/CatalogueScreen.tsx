import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CatalogueCategory,
  getCatalogue,
  listCatalogueCategories,
  renderCatalogueHtml,
} from '../../../../core/documents';
import { sumBy } from '../../../../core/lib';
import {
  Button,
  CardList,
  EmptyState,
  QueryScreen,
  RowGroup,
  Screen,
  SectionTitle,
  SwitchRow,
} from '../../../components';
import { useDatabaseQuery, usePdfDocuments, useStore, useToday } from '../../../hooks';
import { createCatalogueLabels } from '../../../i18n/document-labels';
import type { ScreenProps } from '../../../routes';
import { CategoryCheckbox } from './CategoryCheckbox';

export function CatalogueScreen({ navigation }: ScreenProps<'Catalogue'>): ReactNode {
  const { t } = useTranslation();
  const title = t('documents.catalogue.title');
  return (
    <QueryScreen title={title} query={useDatabaseQuery(listCatalogueCategories)}>
      {(categories) =>
        categories.length > 0 ? (
          <CatalogueForm categories={categories} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="book-open-page-variant-outline"
              title={t('products.empty')}
              message={t('documents.catalogue.emptyHint')}
              action={{
                label: t('products.newProduct'),
                onPress: () => navigation.navigate('ProductEdit', {}),
              }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function CatalogueForm({ categories }: { categories: CatalogueCategory[] }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const date = useToday();
  const { previewPdf } = usePdfDocuments();
  const [hasPrices, setHasPrices] = useState(true);
  const [hasPhotos, setHasPhotos] = useState(true);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedCategories = categories.filter(({ id }) => !excludedIds.has(id));

  function toggleCategory(id: string): void {
    const nextIds = new Set(excludedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setExcludedIds(nextIds);
  }

  function generateCatalogue(): Promise<void> {
    const request = { categoryIds: selectedCategories.map(({ id }) => id), hasPrices, hasPhotos, date };
    const title = t('documents.catalogue.title');
    return previewPdf({
      title,
      baseName: `${title} ${date}`,
      renderHtml: async (options) =>
        renderCatalogueHtml(await store.runQuery(getCatalogue, request), createCatalogueLabels(t), options),
    });
  }

  return (
    <Screen
      title={t('documents.catalogue.title')}
      footer={<Button label={t('documents.catalogue.generate')} onPress={generateCatalogue} />}
    >
      <CardList
        rows={categories}
        header={
          <>
            <SwitchRow
              label={t('documents.catalogue.showPrices')}
              hint={t('documents.catalogue.showPricesHint')}
              value={hasPrices}
              onChange={setHasPrices}
            />
            <SwitchRow
              label={t('documents.catalogue.showPhotos')}
              value={hasPhotos}
              onChange={setHasPhotos}
            />
            <SectionTitle>
              {t('documents.catalogue.selectedCount', { count: countProducts(selectedCategories) })}
            </SectionTitle>
            {categories.length > 1 && (
              <RowGroup>
                <CategoryCheckbox
                  name={t('categories.all')}
                  productCount={countProducts(categories)}
                  isChecked={excludedIds.size === 0}
                  onToggle={() =>
                    setExcludedIds(new Set(excludedIds.size === 0 ? categories.map(({ id }) => id) : []))
                  }
                />
              </RowGroup>
            )}
          </>
        }
        renderRow={({ id, name, productCount }) => (
          <CategoryCheckbox
            name={name ?? t(categories.length > 1 ? 'documents.catalogue.uncategorized' : 'products.all')}
            productCount={productCount}
            isChecked={!excludedIds.has(id)}
            onToggle={() => toggleCategory(id)}
          />
        )}
      />
    </Screen>
  );
}

function countProducts(categories: CatalogueCategory[]): number {
  return sumBy(categories, (category) => category.productCount);
}
