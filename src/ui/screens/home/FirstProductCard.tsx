import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Text } from '../../components';
import { useAppNavigation } from '../../hooks';

/** The step that follows the company's set-up. */
export function FirstProductCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <Text variant="title">{t('home.firstProductTitle')}</Text>
      <Text color="neutral">{t('products.emptyHint')}</Text>
      <ButtonRow>
        <Button
          variant="tonal"
          grow={1}
          icon="file-table-outline"
          label={t('exporting.import')}
          onPress={() => navigation.navigate('ImportExport', { entity: 'products' })}
        />
        <Button
          grow={1}
          icon="plus"
          label={t('products.newProduct')}
          onPress={() => navigation.navigate('ProductEdit', {})}
        />
      </ButtonRow>
    </Card>
  );
}
