import type { CorePorts } from '../core/ports';
import type { RegionDefaults } from '../core/settings';

export interface DeviceLocale extends RegionDefaults {
  /** BCP 47, as in `fr-CA`. */
  languageTag: string;
}

/** Everything that the app needs from the device. An entry point chooses the adapters. */
export interface Platform extends CorePorts {
  locale: DeviceLocale;
}
