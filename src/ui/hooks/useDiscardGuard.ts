import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './navigation';
import { useFeedback } from './useFeedback';

/** Makes `action` close a form without asking, as after the deletion of its record. */
export function skipDiscardGuard<Action extends NavigationAction>(action: Action): Action {
  return { ...action, isUnguarded: true };
}

/** Asks before the screen closes while `hasUnsavedChanges`, as of the last render. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmAction } = useFeedback();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if ('isUnguarded' in data.action) return navigation.dispatch(data.action);
    void confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
