export * from './draft-editing';
export * from './draft-totals';
export { deleteDraft, saveDraft } from './drafts';
export * from './model';
export * from './queries';
export * from './signatures';
export { getOrderSnapshot, readCurrentDetails } from './snapshots';
export * from './totals';
export * from './transitions';
