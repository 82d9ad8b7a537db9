import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ENTITY_COLUMNS, type SpreadsheetEntity, writeTemplate } from '../../../core/spreadsheets';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  Notice,
  Row,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components';
import { useEntityExport, usePlatform, useSettings, useSpreadsheetExport } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { SPACING } from '../../theme';
import { EntityPicker } from './EntityPicker';

export function ImportExportScreen({ navigation, route }: ScreenProps<'ImportExport'>): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = usePlatform();
  const { offerWorkbook } = useSpreadsheetExport();
  const { hasTaxInclusivePrices } = useSettings();
  const exportEntity = useEntityExport();
  const [entity, setEntity] = useState<SpreadsheetEntity>(route.params?.entity ?? 'products');

  async function pickImportFile(): Promise<void> {
    const file = await filePicker.pickFile('any');
    if (file) navigation.navigate('ImportPreview', { entity, file });
  }

  function offerTemplate(): Promise<void> {
    const name = t(`exporting.entity.${entity}`);
    return offerWorkbook(t('exporting.templateTitle', { name }), () =>
      writeTemplate({ entity, sheetName: name }),
    );
  }

  return (
    <Screen
      title={t('exporting.title')}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            grow={1}
            icon="export-variant"
            label={t('exporting.export')}
            onPress={() => exportEntity(entity)}
          />
          <Button grow={1} icon="tray-arrow-down" label={t('exporting.import')} onPress={pickImportFile} />
        </ButtonRow>
      }
    >
      <ScrollContent>
        <EntityPicker value={entity} onChange={setEntity} />
        <Notice tone="primary" text={t(`exporting.hint.${entity}`)} />
        {hasTaxInclusivePrices && entity === 'products' && (
          <Notice tone="primary" text={t('pricing.taxInclusive.spreadsheetHint')} />
        )}
        <SectionTitle>{t('exporting.columnsLabel')}</SectionTitle>
        <Card style={styles.columnCard}>
          <Row style={styles.columnList}>
            {ENTITY_COLUMNS[entity].map(({ header }) => (
              <Badge key={header} label={header} tone="neutral" />
            ))}
          </Row>
          <Button
            variant="text"
            icon="file-table-outline"
            label={t('exporting.downloadTemplate')}
            onPress={offerTemplate}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columnCard: { paddingBottom: SPACING.xs },
  columnList: { flexWrap: 'wrap' },
});
