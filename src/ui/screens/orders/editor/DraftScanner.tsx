import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Draft, type DraftLine, addDraftProduct, getLineQuantity } from '../../../../core/orders';
import { CardList, Text } from '../../../components';
import { BarcodeScanner, useBarcodeResolver } from '../../../components/scanner';
import { useFormatters, usePlatform } from '../../../hooks';
import { SPACING } from '../../../theme';
import { DraftLineDialog } from './DraftLineDialog';
import { DraftLineRow } from './DraftLineRow';
import type { DraftUpdater } from './useDraftForm';

interface DraftScannerProps {
  draft: Draft;
  updateDraft: DraftUpdater;
  isPaused: boolean;
}

/** Adds one unit per scan. The lines are listed newest first, below the one that was scanned last. */
export function DraftScanner({ draft, updateDraft, isPaused }: DraftScannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { generateId } = usePlatform();
  const listRef = useRef<FlashListRef<DraftLine>>(null);
  const [lastProductId, setLastProductId] = useState<string>();
  const [editedLine, setEditedLine] = useState<DraftLine>();
  const { resolveBarcode } = useBarcodeResolver((product) => {
    updateDraft((current) => addDraftProduct(current, product, generateId()));
    setLastProductId(product.id);
    listRef.current?.scrollToOffset({ offset: 0 });
  });
  const lastLine = draft.lines.findLast((line) => line.productId === lastProductId);
  const otherLines = draft.lines.filter((line) => line !== lastLine).reverse();
  const lineProps = { currency: draft.currency, updateDraft };

  return (
    <>
      <BarcodeScanner
        isCompact
        isPaused={isPaused || Boolean(editedLine)}
        onScan={resolveBarcode}
        caption={
          lastLine &&
          t('scanner.lastScan', {
            quantity: formatQuantity(getLineQuantity(lastLine)),
            name: lastLine.product.name,
          })
        }
      />
      <CardList
        ref={listRef}
        rows={lastLine ? [lastLine, ...otherLines] : otherLines}
        renderRow={(line) => <DraftLineRow {...lineProps} line={line} onEdit={setEditedLine} />}
        placeholder={
          <Text color="neutral" style={styles.hint}>
            {t('scanner.noLines')}
          </Text>
        }
      />
      {editedLine && (
        <DraftLineDialog {...lineProps} line={editedLine} onClose={() => setEditedLine(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { padding: SPACING.lg, textAlign: 'center' } });
