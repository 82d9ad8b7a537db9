import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './navigation';
import { useFeedback } from './useFeedback';

/** Asks before the screen closes while `hasUnsavedChanges`, as of the last render. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmAction } = useFeedback();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
