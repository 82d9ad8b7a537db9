import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../hooks';
import { IconButton, ListRow } from '../base';

interface AttachmentRowProps extends ComponentProps<typeof ListRow> {
  /** A button beside the row. */
  removal: Action | false;
}

export function AttachmentRow({ removal, ...rowProps }: AttachmentRowProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ListRow {...rowProps} />
      </View>
      {removal && <IconButton {...removal} icon="trash-can-outline" color="neutral" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
