import { type ReactNode, useEffect } from 'react';
import type { BackupDirectories, ExternalEntry } from '../../src/core/ports';
import { PanelSection, SettingSwitch } from '../shell/PanelSection';
import { createDeviceSetting, createSharedState, useSharedState } from '../shell/state';
import { SystemDialog, presentSystemDialog } from '../shell/SystemDialog';
import { cacheBlob, createBrowserSharing, fetchBlob } from './files';

const DIRECTORY: ExternalEntry = { uri: 'card:/', name: 'Memory card' };

const cardPresence = createDeviceSetting('cardPresence');
const cardFiles = createSharedState<ExternalEntry[]>([]);

/** Stands in for Android's directory picker with one directory, which persists in the browser profile. */
export function createBrowserBackupDirectories(): BackupDirectories {
  return {
    pickDirectory: () =>
      presentSystemDialog<ExternalEntry | null>((close) => (
        <SystemDialog
          title={DIRECTORY.name}
          onCancel={() => close(null)}
          action={{ label: 'Use this folder', onClick: () => close(DIRECTORY) }}
        >
          <p className="dev-hint">
            This stands in for Android’s folder picker. The panel lists the folder’s files.
          </p>
        </SystemDialog>
      )),
    listFiles,
    async copyFile({ uri, name }) {
      if (!cardPresence.getValue()) throw new Error(`${DIRECTORY.uri} is not mounted`);
      const handle = await (await openDirectory()).getFileHandle(name, { create: true });
      await (await readBlob(uri)).stream().pipeTo(await handle.createWritable());
      return DIRECTORY.uri + name;
    },
    async calculateDigest(uri) {
      const bytes = await (await readBlob(uri)).arrayBuffer();
      return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
    },
    async deleteFile(uri) {
      if (!uri.startsWith(DIRECTORY.uri)) return URL.revokeObjectURL(uri);
      await (await openDirectory()).removeEntry(uri.slice(DIRECTORY.uri.length));
      await listFiles();
    },
  };
}

export function MemoryCardSection(): ReactNode {
  const files = useSharedState(cardFiles);
  useEffect(() => void listFiles(), []);
  return (
    <PanelSection title={DIRECTORY.name}>
      <SettingSwitch label="Memory card inserted" setting={cardPresence} />
      {files.length === 0 && <p className="dev-hint">Automatic backups appear here.</p>}
      {files.map((file) => (
        <button key={file.uri} onClick={() => void downloadFile(file)}>
          {file.name}
        </button>
      ))}
    </PanelSection>
  );
}

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('card', { create: true });
}

async function listFiles(): Promise<ExternalEntry[]> {
  const files: ExternalEntry[] = [];
  for await (const name of (await openDirectory()).keys()) files.push({ name, uri: DIRECTORY.uri + name });
  cardFiles.setValue(files);
  return files;
}

async function readBlob(uri: string): Promise<Blob> {
  if (!uri.startsWith(DIRECTORY.uri)) return fetchBlob(uri);
  return (await (await openDirectory()).getFileHandle(uri.slice(DIRECTORY.uri.length))).getFile();
}

async function downloadFile({ uri, name }: ExternalEntry): Promise<void> {
  await createBrowserSharing().shareFile(cacheBlob(name, await readBlob(uri)));
}
