import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OrderStatus } from '../../../core/orders';
import { ButtonRow, DoubleTapGuard } from '../../components';

/** Holds irreversible actions, which appear where the previous screen or `status` had its own button. */
export function OrderButtonRow({
  status,
  children,
}: {
  status: OrderStatus;
  children: ReactNode;
}): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View>
      <ButtonRow>{children}</ButtonRow>
      {isFocused && <DoubleTapGuard key={status} />}
    </View>
  );
}
