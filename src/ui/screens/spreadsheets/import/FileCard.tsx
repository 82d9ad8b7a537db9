import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnmappedColumnNames } from '../../../../core/spreadsheets';
import { Avatar, ListRow, RowGroup, Text, joinDetails } from '../../../components';
import type { ImportSession } from './useImportSession';

interface FileCardProps {
  fileName: string;
  preview: ImportSession['preview'];
  onPress: () => void;
}

export function FileCard({ fileName, preview, onPress }: FileCardProps): ReactNode {
  const { t } = useTranslation();
  const details = preview && {
    subtitle: joinDetails(
      preview.spreadsheet.sheets.length > 1 && preview.table.sheet.name,
      t('importing.columnsMatched', {
        matchedCount: Object.values(preview.table.mapping).flat().length,
        count: preview.table.headers.length,
      }),
    ),
    trailing: (
      <Text variant="strong" color="primary">
        {t('importing.columns')}
      </Text>
    ),
    onPress,
  };
  const unmappedNames = preview ? listUnmappedColumnNames(preview.table) : [];
  return (
    <>
      <RowGroup>
        <ListRow title={fileName} leading={<Avatar icon="file-table-outline" />} {...details} />
      </RowGroup>
      {unmappedNames.length > 0 && (
        <Text variant="caption" color="neutral" numberOfLines={2}>
          {t('importing.unmappedColumns', { names: joinDetails(...unmappedNames) })}
        </Text>
      )}
    </>
  );
}
