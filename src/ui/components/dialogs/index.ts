export * from './Dialog';
export * from './DialogHost';
export * from './FeedbackProvider';
