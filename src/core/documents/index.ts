export * from './catalogue-document';
export * from './catalogue-queries';
export * from './credit-note-document';
export * from './delivery-note-document';
export * from './labels';
export * from './model';
export * from './order-document';
export * from './statement-document';
