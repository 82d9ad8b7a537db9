export { StatisticsScreen as Statistics } from './StatisticsScreen';
