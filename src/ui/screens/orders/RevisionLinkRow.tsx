import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RevisionLink } from '../../../core/orders';
import { Avatar, Icon, ListRow } from '../../components';
import { getOrderRouteName } from '../../components/orders/order-route';
import { useAppNavigation } from '../../hooks';

/** Replaces the current screen with the linked order, so that following links never opens a draft in two editors. */
export function RevisionLinkRow({ link }: { link: RevisionLink }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, number, isReplacement } = link;
  return (
    <ListRow
      title={
        number
          ? t(`orders.revision.${isReplacement ? 'replacedBy' : 'replaces'}`, { number })
          : t('orders.revision.replacedByDraft')
      }
      leading={<Avatar icon="file-replace-outline" />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.replace(getOrderRouteName(link), { orderId: id })}
    />
  );
}
