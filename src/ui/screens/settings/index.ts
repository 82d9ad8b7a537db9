export { CurrencyPickerScreen as CurrencyPicker } from './CurrencyPickerScreen';
export { SettingsScreen as Settings } from './SettingsScreen';
