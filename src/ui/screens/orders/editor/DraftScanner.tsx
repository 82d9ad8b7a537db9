import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type Draft,
  type DraftLine,
  addDraftProduct,
  findDraftLine,
  getLineQuantity,
} from '../../../../core/orders';
import type { ProductChoice } from '../../../../core/products';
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

/** Adds one unit or pack per scan. The lines are listed newest first, below the one that was scanned last. */
export function DraftScanner({ draft, updateDraft, isPaused }: DraftScannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { generateId } = usePlatform();
  const listRef = useRef<FlashListRef<DraftLine>>(null);
  const [lastScan, setLastScan] = useState<ProductChoice>();
  const [editedLine, setEditedLine] = useState<DraftLine>();
  const { resolveBarcode } = useBarcodeResolver((product, pack) => {
    updateDraft((current) => addDraftProduct(current, product, generateId(), pack));
    setLastScan({ productId: product.id, pack });
    listRef.current?.scrollToOffset({ offset: 0 });
  });
  const lastLine = lastScan && findDraftLine(draft, lastScan.productId, lastScan.pack);
  const otherLines = draft.lines.filter((line) => line !== lastLine).reverse();

  return (
    <>
      <BarcodeScanner
        isCompact
        isPaused={isPaused || Boolean(editedLine)}
        onScan={resolveBarcode}
        caption={
          lastLine &&
          t('scanner.lastScan', {
            quantity: formatQuantity(getLineQuantity(lastLine), lastLine.pack?.name),
            name: lastLine.product.name,
          })
        }
      />
      <CardList
        ref={listRef}
        rows={lastLine ? [lastLine, ...otherLines] : otherLines}
        renderRow={(line) => (
          <DraftLineRow
            key={line.id}
            header={draft}
            updateDraft={updateDraft}
            line={line}
            onEdit={setEditedLine}
          />
        )}
        placeholder={
          <Text color="neutral" style={styles.hint}>
            {t('scanner.noLines')}
          </Text>
        }
      />
      {editedLine && (
        <DraftLineDialog
          draft={draft}
          updateDraft={updateDraft}
          line={editedLine}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { padding: SPACING.lg, textAlign: 'center' } });
