import type { ReactNode } from 'react';
import { type ActionMenu, compactList } from '../../hooks';
import { Icon, ListRow } from '../base';
import { Dialog } from './Dialog';

export function ActionSheet({ title, actions, onClose }: ActionMenu & { onClose: () => void }): ReactNode {
  return (
    <Dialog variant="sheet" title={title} onDismiss={onClose}>
      {compactList(actions).map(({ label, icon, isDestructive, isSelected, onPress }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? 'danger' : 'text'}
          leading={icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
          isSelected={isSelected}
          trailing={isSelected && <Icon name="check" color="primary" />}
          onPress={() => {
            onClose();
            return onPress();
          }}
        />
      ))}
    </Dialog>
  );
}
