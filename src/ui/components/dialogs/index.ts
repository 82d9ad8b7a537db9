export * from './Dialog';
export { DialogHost } from './DialogHost';
export * from './FeedbackProvider';
