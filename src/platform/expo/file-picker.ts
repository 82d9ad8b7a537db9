import { getDocumentAsync } from 'expo-document-picker';
import { type FilePicker, UNKNOWN_MIME_TYPE } from '../files';
import { moveIntoCache } from './file-cache';
import { presentSystemDialog } from './system-dialog';

/** Android's providers disagree on the MIME type of CSV, so a narrower filter than `any` disables valid files. */
const MIME_TYPE_FILTERS = { any: '*/*', pdf: 'application/pdf' };

export function createExpoFilePicker(): FilePicker {
  return {
    async pickFile(kind) {
      const { assets } = await presentSystemDialog(() =>
        getDocumentAsync({ type: MIME_TYPE_FILTERS[kind], copyToCacheDirectory: true }),
      );
      const asset = assets?.[0];
      // The copy has a generated name, and `asset.size` can be absent on Android.
      return asset ? moveIntoCache(asset.uri, asset.name, asset.mimeType ?? UNKNOWN_MIME_TYPE) : null;
    },
  };
}
