export { PartyDetailScreen as PartyDetail } from './PartyDetailScreen';
export { PartyEditScreen as PartyEdit } from './PartyEditScreen';
export { PartyListScreen as PartyList } from './PartyListScreen';
export { PartyPickerScreen as PartyPicker } from './PartyPickerScreen';
