import type { BackupDirectories, CorePorts } from '../core/ports';
import type { RegionDefaults } from '../core/settings';
import type { Camera } from './camera';
import type { Contacts } from './contacts';
import type { Mail, Sharing } from './delivery';
import type { FileCache, FilePicker } from './files';
import type { ImageEncoder, ImagePicker } from './images';
import type { Printer } from './printer';
import type { HapticPlayer } from './haptics';

export type * from './camera';
export * from './attachment-files';
export type * from './contacts';
export type * from './delivery';
export * from './files';
export * from './images';

export interface DeviceLocale extends RegionDefaults {
  /** The preferred locales in order, as BCP 47 tags such as `fr-CA`. */
  languageTags: readonly string[];
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekdayIndex: number;
}

/** Everything that the app needs from the device. An entry point chooses the adapters. */
export interface Platform extends CorePorts {
  locale: DeviceLocale;
  fileCache: FileCache;
  filePicker: FilePicker;
  /** Null where access to a picked directory does not outlast the launch. */
  backupDirectories: BackupDirectories | null;
  sharing: Sharing;
  mail: Mail;
  contacts: Contacts;
  imagePicker: ImagePicker;
  imageEncoder: ImageEncoder;
  printer: Printer;
  camera: Camera;
  playHaptic: HapticPlayer;
  /** The splash screen covers the app until the first call. */
  hideSplashScreen: () => void;
}
