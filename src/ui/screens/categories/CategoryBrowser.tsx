import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Category, listCategories } from '../../../core/products';
import { Avatar, ListRow, ListToolbar, PagedList, SearchField } from '../../components';
import { useFilter, useSearchQuery } from '../../hooks';

interface CategoryBrowserProps {
  renderHeader?: (searchText: string | undefined) => ReactNode;
  onPress: (category: Category) => void;
}

/** The searchable list behind both the category list and the category picker. */
export function CategoryBrowser({ renderHeader, onPress }: CategoryBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { filter, updateFilter, clearFilter } = useFilter<{ searchText: string }>();
  const categories = useSearchQuery(listCategories, filter);
  return (
    <>
      <ListToolbar
        searchField={
          <SearchField
            label={t('common.search')}
            value={filter.searchText}
            onChange={(searchText) => updateFilter({ searchText })}
          />
        }
      />
      <PagedList
        query={categories}
        header={renderHeader?.(filter.searchText)}
        renderRow={(category) => (
          <ListRow
            title={category.name}
            subtitle={t('products.count', { count: category.productCount })}
            leading={<Avatar icon="shape-outline" />}
            onPress={() => onPress(category)}
          />
        )}
        emptyState={{
          icon: 'shape-outline',
          title: t('categories.empty'),
          message: t('categories.emptyHint'),
        }}
        onClearFilter={clearFilter}
      />
    </>
  );
}
