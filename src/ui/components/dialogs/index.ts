export * from './Dialog';
export * from './DialogHost';
export * from './FeedbackProvider';
export * from './DoubleTapGuard';
