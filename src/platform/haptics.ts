/** Does nothing on a device that cannot vibrate. */
export type HapticPlayer = (pattern: 'success' | 'warning') => void;
