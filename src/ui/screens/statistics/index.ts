export { MarginsScreen as Margins } from './costing/MarginsScreen';
export { StockValueScreen as StockValue } from './costing/StockValueScreen';
export { StatisticsScreen as Statistics } from './StatisticsScreen';
