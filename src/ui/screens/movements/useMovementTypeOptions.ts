import { useTranslation } from 'react-i18next';
import { type MovementType, movementSchema } from '../../../core/stock';
import type { Option } from '../../components';

export function useMovementTypeOptions(): Option<MovementType>[] {
  const { t } = useTranslation();
  return movementSchema.shape.type.options.map((value) => ({ value, label: t(`movements.type.${value}`) }));
}
