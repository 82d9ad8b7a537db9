import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GROUPINGS, type Grouping, type Report, type ReportRequest } from '../../../core/statistics';
import { Chip, Column, DateRangeChip, SegmentedControl } from '../../components';
import { CurrencyChip } from '../../components/reports';
import { GroupingChips } from './GroupingChips';
import { FilterChips } from './report-parts';
import type { RequestUpdater } from './useReportRequest';
import { YearsChip } from './YearsChip';

interface ReportControlsProps {
  request: ReportRequest;
  report: Report | undefined;
  onChange: RequestUpdater<ReportRequest>;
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
        <GroupingChips kind={kind} options={GROUPINGS} value={request.grouping} onChange={chooseGrouping} />
        <FilterChips>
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
        </FilterChips>
      </View>
      {children}
    </Column>
  );
}
