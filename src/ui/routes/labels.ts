import type { LabelSelection } from '../../core/documents';

export type LabelRoutes = { Labels: LabelSelection };
