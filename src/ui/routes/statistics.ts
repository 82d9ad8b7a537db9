export type StatisticsRoutes = {
  Statistics: undefined;
};
