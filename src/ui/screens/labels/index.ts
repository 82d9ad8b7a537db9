export { LabelsScreen as Labels } from './LabelsScreen';
