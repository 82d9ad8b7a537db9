import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Action, type OptionalList, compactList, useAppNavigation, useFeedback } from '../../hooks';
import { SIZES, SPACING } from '../../theme';
import { type IconAction, IconButton, Row, Text } from '../base';

export interface ScreenHeaderProps {
  title: string;
  badge?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: OptionalList<IconAction>;
  /** Listed behind the "More actions" button. */
  menuActions?: OptionalList<Action>;
  /** Replaces going back. */
  onBack?: () => void;
}

export function ScreenHeader({ title, badge, actions, menuActions, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showActions } = useFeedback();
  const isRoot = useRoute().name === 'Home';
  const menu = { title, actions: compactList(menuActions) };
  return (
    <View style={styles.header}>
      {!isRoot && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Row style={[styles.titleRow, isRoot && styles.rootTitleRow]}>
        <Text role="heading" variant="headline" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {badge}
      </Row>
      {compactList(actions).map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {menu.actions.length > 0 && (
        <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => showActions(menu)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget + SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  titleRow: {
    flex: 1,
    flexWrap: 'wrap',
    rowGap: 0,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  rootTitleRow: { paddingStart: SPACING.md },
  title: { flexShrink: 1 },
});
