export * from './BarChart';
export * from './PeriodChart';
export * from './RankingChart';
export * from './Sparkline';
