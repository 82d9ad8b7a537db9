export * from './calendars';
export * from './DateRangeChip';
