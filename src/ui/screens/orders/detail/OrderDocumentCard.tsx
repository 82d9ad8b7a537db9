import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Order, Signature } from '../../../../core/orders';
import { Avatar, ListRow, RowGroup } from '../../../components';
import { useFormatters } from '../../../hooks';
import { SIZES, useColors } from '../../../theme';

/** Shows the order's signature and when it was handed to the mail app, or nothing before either. */
export function OrderDocumentCard({
  order,
  signature,
}: {
  order: Order;
  signature: Signature | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const colors = useColors();
  return (
    <RowGroup>
      {signature && (
        <ListRow
          title={t('documents.signature.signed')}
          subtitle={formatDateTime(signature.signedAt)}
          leading={<Avatar icon="draw" />}
          trailing={
            <View accessible role="img" aria-label={t('documents.signature.title')}>
              <Svg
                width={2 * SIZES.avatar}
                height={SIZES.avatar}
                viewBox={`0 0 ${signature.width} ${signature.height}`}
              >
                <Path d={signature.svgPath} fill={colors.text} />
              </Svg>
            </View>
          }
        />
      )}
      {order.sentAt !== null && (
        <ListRow
          title={t('documents.order.handedToMail')}
          subtitle={formatDateTime(order.sentAt)}
          leading={<Avatar icon="email-outline" />}
        />
      )}
    </RowGroup>
  );
}
