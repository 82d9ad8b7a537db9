export { StockCountReviewScreen as StockCountReview } from './StockCountReviewScreen';
export { StockCountScreen as StockCount } from './StockCountScreen';
