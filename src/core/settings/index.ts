export * from './commands';
export * from './model';
export {
  type NumberSeries,
  type SeriesName,
  formatDocumentNumber,
  issueDocumentNumber,
  listNumberSeries,
  mergeCounters,
  revertCounters,
} from './number-series';
export * from './queries';
