import { createContext } from 'react';
import type { Store } from '../../core/database';
import type { Formatters } from '../../core/lib';
import type { Settings } from '../../core/settings';
import type { Platform } from '../../platform';
import { useRequiredContext } from './useRequiredContext';

export const PlatformContext = createContext<Platform | null>(null);
export const FormattersContext = createContext<Formatters | null>(null);
export const StoreContext = createContext<Store | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}

/** For event handlers: `runCommand` writes, and every commit refreshes the focused screen's queries. */
export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
