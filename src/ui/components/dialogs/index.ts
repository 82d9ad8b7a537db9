export * from './Dialog';
export * from './FeedbackProvider';
