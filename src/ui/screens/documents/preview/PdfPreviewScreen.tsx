import { fromByteArray as encodeBase64 } from 'base64-js';
import { type ReactNode, Suspense, lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, EmptyState, LoadingState, Screen } from '../../../components';
import { useFileDelivery, usePdfDocuments, usePlatform } from '../../../hooks';
import type { ScreenProps } from '../../../routes';
import { useColors } from '../../../theme';

const PdfViewer = lazy(() => import('./PdfViewer'));

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fileCache } = usePlatform();
  const { shareFile } = useFileDelivery();
  const { emailPdf } = usePdfDocuments();
  const [hasFailed, setHasFailed] = useState(false);
  const { title, file, partyMail } = route.params;

  return (
    <Screen
      title={title}
      footer={
        <ButtonRow>
          <Button
            variant={partyMail ? 'tonal' : 'filled'}
            grow={1}
            icon="share-variant-outline"
            label={t('devices.share')}
            onPress={() => shareFile(file)}
          />
          <Button
            variant={partyMail ? 'filled' : 'tonal'}
            grow={1}
            icon="email-outline"
            label={t(partyMail ? 'documents.emailToParty' : 'devices.email')}
            onPress={() => emailPdf(route.params)}
          />
        </ButtonRow>
      }
    >
      {hasFailed ? (
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={t('documents.previewFailed')}
          message={t('documents.previewFailedHint')}
        />
      ) : (
        <View style={styles.viewer}>
          <Suspense fallback={<LoadingState />}>
            <PdfViewer
              key={file.uri}
              colors={colors}
              labels={{
                title,
                zoomIn: t('documents.zoomIn'),
                zoomOut: t('documents.zoomOut'),
                loading: t('common.loading'),
              }}
              readBase64={async () => encodeBase64(await fileCache.readBytes(file))}
              onError={() => setHasFailed(true)}
              dom={{ scrollEnabled: false, style: styles.viewer }}
            />
          </Suspense>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
