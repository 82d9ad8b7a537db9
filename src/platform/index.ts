import type { CorePorts } from '../core/ports';
import type { RegionDefaults } from '../core/settings';
import type { Camera } from './camera';
import type { Mail, Sharing } from './delivery';
import type { FileCache, FilePicker } from './files';
import type { Printer } from './printer';
import type { HapticPlayer } from './haptics';

export type * from './camera';
export type * from './delivery';
export * from './files';

export interface DeviceLocale extends RegionDefaults {
  /** BCP 47, as in `fr-CA`. */
  languageTag: string;
}

/** Everything that the app needs from the device. An entry point chooses the adapters. */
export interface Platform extends CorePorts {
  locale: DeviceLocale;
  fileCache: FileCache;
  filePicker: FilePicker;
  sharing: Sharing;
  mail: Mail;
  printer: Printer;
  camera: Camera;
  playHaptic: HapticPlayer;
}
