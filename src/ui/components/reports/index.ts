export * from './CurrencyChip';
export * from './ReportHeadline';
export * from './ReportTableList';
export * from './spreadsheet-table';
export * from './useReportLocale';
