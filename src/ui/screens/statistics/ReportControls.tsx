import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GROUPINGS, type Grouping, type Report, type ReportRequest } from '../../../core/statistics';
import { Chip, Column, DateRangeChip, SegmentedControl } from '../../components';
import { CurrencyChip } from '../../components/reports';
import { SPACING } from '../../theme';
import type { RequestUpdater } from './useReportRequest';
import { YearsChip } from './YearsChip';

interface ReportControlsProps {
  request: ReportRequest;
  report: Report | undefined;
  onChange: RequestUpdater;
  children: ReactNode;
}

const KINDS = ['sale', 'purchase'] as const;

export function ReportControls({ request, report, onChange, children }: ReportControlsProps): ReactNode {
  const { t } = useTranslation();
  const { kind, isNet = false, isComparison = false } = request;

  function chooseGrouping(grouping: Grouping): void {
    onChange({ grouping, isComparison: isComparison && (grouping === 'month' || grouping === 'year') });
  }

  function toggleComparison(): void {
    onChange({ isComparison: !isComparison, grouping: request.grouping === 'year' ? 'year' : 'month' });
  }

  return (
    <Column gap="xs">
      <SegmentedControl
        label={t('statistics.kindLabel')}
        options={KINDS.map((value) => ({ value, label: t(`statistics.kind.${value}`) }))}
        value={kind}
        onChange={(value) => onChange({ kind: value })}
      />
      <View>
        <ScrollView
          horizontal
          role="group"
          aria-label={t('statistics.groupingLabel')}
          showsHorizontalScrollIndicator={false}
          style={styles.groupings}
          contentContainerStyle={styles.groupingChips}
        >
          {GROUPINGS.map((grouping) => (
            <Chip
              key={grouping}
              label={t(
                grouping === 'party' ? `statistics.table.party.${kind}` : `statistics.table.${grouping}`,
              )}
              isSelected={grouping === request.grouping}
              onPress={() => chooseGrouping(grouping)}
            />
          ))}
        </ScrollView>
        <View style={styles.filters}>
          {isComparison && report?.type === 'comparison' ? (
            <YearsChip
              options={report.selectableYears}
              value={request.years ?? report.years.map(({ year }) => year)}
              onChange={(years) => onChange({ years })}
            />
          ) : (
            <DateRangeChip value={request.dateRange} onChange={(dateRange) => onChange({ dateRange })} />
          )}
          {request.grouping !== 'taxRate' && (
            <Chip
              label={t('statistics.netOfTax')}
              isSelected={isNet}
              onPress={() => onChange({ isNet: !isNet })}
            />
          )}
          <Chip label={t('statistics.compare')} isSelected={isComparison} onPress={toggleComparison} />
          {report && (
            <CurrencyChip
              currencies={report.currencies}
              value={report.scope.currency}
              onChange={(currency) => onChange({ currency })}
            />
          )}
        </View>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  groupings: { marginHorizontal: -SPACING.lg },
  groupingChips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
