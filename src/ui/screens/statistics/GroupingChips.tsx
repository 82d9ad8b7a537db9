import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { OrderKind } from '../../../core/orders';
import type { Grouping } from '../../../core/statistics';
import { Chip } from '../../components';
import { SPACING } from '../../theme';

interface GroupingChipsProps<Option> {
  kind: OrderKind;
  options: readonly Option[];
  value: Option;
  onChange: (grouping: Option) => void;
}

export function GroupingChips<Option extends Grouping>({
  kind,
  options,
  value,
  onChange,
}: GroupingChipsProps<Option>): ReactNode {
  const { t } = useTranslation();
  const getLabel = (grouping: Grouping): string =>
    t(grouping === 'party' ? `statistics.table.party.${kind}` : `statistics.table.${grouping}`);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('statistics.groupingLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map((grouping) => (
        <Chip
          key={grouping}
          label={getLabel(grouping)}
          isSelected={grouping === value}
          onPress={() => onChange(grouping)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
