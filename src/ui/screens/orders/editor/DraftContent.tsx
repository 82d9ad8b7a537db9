import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LONG_TEXT_LENGTH } from '../../../../core/lib';
import { type Draft, type DraftLine, listRevisionLinks } from '../../../../core/orders';
import { getParty } from '../../../../core/parties';
import { Button, ButtonRow, DateCalendar, Notice, TextField } from '../../../components';
import { useScanAction } from '../../../components/scanner';
import { useDatabaseQuery, useRecord, useSettings } from '../../../hooks';
import { OrderHeaderCard } from '../OrderHeaderCard';
import { OrderLineList } from '../OrderLineList';
import { DraftLineDialog } from './DraftLineDialog';
import { DraftLineRow } from './DraftLineRow';
import type { DraftUpdater } from './useDraftForm';

interface DraftContentProps {
  draft: Draft;
  updateDraft: DraftUpdater;
  onChooseParty: () => void;
  onAddLine: () => void;
  onOpenScanner: () => void;
}

export function DraftContent({
  draft,
  updateDraft,
  onChooseParty,
  onAddLine,
  onOpenScanner,
}: DraftContentProps): ReactNode {
  const { t } = useTranslation();
  const priceCurrency = useSettings().currency;
  const party = useRecord(getParty, draft.partyId);
  const { data: revisionLinks = [] } = useDatabaseQuery(listRevisionLinks, draft.id);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [editedLine, setEditedLine] = useState<DraftLine>();
  const scanAction = useScanAction(onOpenScanner);

  return (
    <>
      <OrderLineList
        lines={draft.lines}
        getSearchKey={(line) => line.product.searchKey}
        header={
          <>
            {draft.currency !== priceCurrency && (
              <Notice
                tone="warning"
                text={t('orders.otherCurrency', { currency: draft.currency, priceCurrency })}
              />
            )}
            <OrderHeaderCard
              order={draft}
              party={party}
              revisionLinks={revisionLinks}
              onPressParty={onChooseParty}
              onPressDate={() => setIsCalendarOpen(true)}
            />
          </>
        }
        renderRow={(line) => (
          <DraftLineRow
            key={line.id}
            line={line}
            header={draft}
            updateDraft={updateDraft}
            onEdit={setEditedLine}
          />
        )}
        footer={
          <>
            <ButtonRow>
              <Button variant="tonal" grow={1} icon="plus" label={t('orders.addLine')} onPress={onAddLine} />
              <Button variant="tonal" grow={1} {...scanAction} />
            </ButtonRow>
            <TextField name="notes" label={t('common.notes')} multiline maxLength={MAX_LONG_TEXT_LENGTH} />
          </>
        }
      />
      {isCalendarOpen && (
        <DateCalendar
          value={draft.date}
          onChange={(date) => updateDraft((current) => ({ ...current, date }))}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      {editedLine && (
        <DraftLineDialog
          line={editedLine}
          draft={draft}
          updateDraft={updateDraft}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </>
  );
}
