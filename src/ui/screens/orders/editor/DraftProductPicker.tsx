import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sumBy } from '../../../../core/lib';
import { type Draft, addDraftProduct, getLineBaseQuantity } from '../../../../core/orders';
import type { Product } from '../../../../core/products';
import { Text } from '../../../components';
import { ProductPicker } from '../../../components/products/ProductPicker';
import { useFormatters, usePlatform } from '../../../hooks';
import { RADIUS, SIZES, SPACING, createStyleHook } from '../../../theme';
import type { DraftUpdater } from './useDraftForm';

interface DraftProductPickerProps {
  draft: Draft;
  updateDraft: DraftUpdater;
  onOpenScanner: () => void;
}

/** Stays open while products are added, and shows the quantity of each that is on the order. */
export function DraftProductPicker({
  draft,
  updateDraft,
  onOpenScanner,
}: DraftProductPickerProps): ReactNode {
  const { formatQuantity } = useFormatters();
  const { generateId } = usePlatform();
  const styles = useStyles();

  function renderOrderedQuantity(product: Product): ReactNode {
    const quantity = sumBy(
      draft.lines.filter((line) => line.productId === product.id),
      getLineBaseQuantity,
    );
    if (quantity === 0) return undefined;
    return (
      <View style={styles.quantity}>
        <Text variant="strong" color="onPrimary">{`${formatQuantity(quantity)}×`}</Text>
      </View>
    );
  }

  return (
    <ProductPicker
      priceField={`${draft.kind}Price`}
      renderLeading={renderOrderedQuantity}
      onOpenScanner={onOpenScanner}
      onPick={(product, pack) =>
        updateDraft((current) => addDraftProduct(current, product, generateId(), pack))
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  quantity: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.avatar,
    minHeight: SIZES.avatar,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primary,
  },
}));
