export const sampleData = {
  load: 'Try with sample data',
  loading: 'Loading sample data',
  notice: 'This is sample data.',
  remove: 'Remove',
  removeTitle: 'Remove sample data?',
  removeMessage:
    'The sample products, customers, suppliers and orders will be deleted. Your own settings stay.',
  removeAddedMessage_one:
    'The sample data will be deleted, together with {{count, number}} record that you added. Your own settings stay. You can undo this from Backup.',
  removeAddedMessage_other:
    'The sample data will be deleted, together with {{count, number}} records that you added. Your own settings stay. You can undo this from Backup.',
  removed: 'Sample data removed',
} as const;

export const sampleDataErrors = {
  sampleDataUnavailable: 'Sample data can be loaded only while you have no records of your own.',
} as const;
