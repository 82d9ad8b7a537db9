import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPREADSHEET_ENTITIES, type SpreadsheetEntity, countEntityRecords } from '../../../core/spreadsheets';
import { Avatar, Icon, RowGroup, Text, Touchable } from '../../components';
import { useDatabaseQuery, useFormatters } from '../../hooks';
import { type IconName, SPACING } from '../../theme';

const ENTITY_ICONS: Record<SpreadsheetEntity, IconName> = {
  products: 'package-variant-closed',
  stock: 'warehouse',
  customers: 'account-group-outline',
  suppliers: 'factory',
};

interface EntityPickerProps {
  value: SpreadsheetEntity;
  onChange: (entity: SpreadsheetEntity) => void;
}

export function EntityPicker(props: EntityPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('exporting.entityLabel')}>
      <RowGroup>
        {SPREADSHEET_ENTITIES.map((entity) => (
          <EntityOption key={entity} entity={entity} {...props} />
        ))}
      </RowGroup>
    </View>
  );
}

function EntityOption({
  entity,
  value,
  onChange,
}: EntityPickerProps & { entity: SpreadsheetEntity }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { data: recordCount } = useDatabaseQuery(countEntityRecords, entity);
  const isSelected = entity === value;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onChange(entity)} style={styles.option}>
      <Avatar icon={ENTITY_ICONS[entity]} />
      <Text variant="strong" style={styles.label}>
        {t(`exporting.entity.${entity}`)}
      </Text>
      {recordCount !== undefined && <Text color="neutral">{formatCount(recordCount)}</Text>}
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'neutral'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
