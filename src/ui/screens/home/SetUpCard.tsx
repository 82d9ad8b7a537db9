import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../components';
import { useAppNavigation } from '../../hooks';
import { SetUpBackupNote } from './SetUpBackupNote';

export function SetUpCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <Text variant="title">{t('home.setUpTitle')}</Text>
      <Text color="neutral">{t('home.setUpMessage')}</Text>
      <Button
        icon="storefront-outline"
        label={t('home.setUpAction')}
        onPress={() => navigation.navigate('Settings')}
      />
      <SetUpBackupNote />
    </Card>
  );
}
