import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ensureWalkInCustomer, findWalkInCustomer } from '../../../core/parties';
import { useDatabaseQuery, useFeedback, useStore } from '../../hooks';

/** Renames the stored walk-in customer after a change of language or a restore, so that lists and reports follow. */
export function useWalkInTranslation(): void {
  const { t } = useTranslation();
  const store = useStore();
  const { showError } = useFeedback();
  const name = t('parties.walkIn');
  const storedName = useDatabaseQuery(findWalkInCustomer).data?.name ?? name;
  const renameCustomer = useEffectEvent(() =>
    store.runUntrackedCommand(ensureWalkInCustomer, name).catch(showError),
  );

  useEffect(() => {
    if (storedName !== name) void renameCustomer();
  }, [storedName, name]);
}
