import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImportPreview, hasOpenQuestion } from '../../../../core/spreadsheets';
import {
  Button,
  ButtonRow,
  EmptyState,
  LoadingState,
  Screen,
  ScrollContent,
  Text,
} from '../../../components';
import { usePlatform } from '../../../hooks';
import { translateError } from '../../../i18n';
import type { ScreenProps } from '../../../routes';
import { ColumnsSheet } from './ColumnsSheet';
import { FileCard } from './FileCard';
import { ImportQuestions } from './ImportQuestions';
import { PreviewList } from './PreviewList';
import { useImportSession } from './useImportSession';

export function ImportPreviewScreen({
  route: { params },
  navigation,
}: ScreenProps<'ImportPreview'>): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = usePlatform();
  const session = useImportSession(params);
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);
  const { preview } = session;
  const acceptedPreview = preview?.refusal === null ? preview : null;
  const refusal = preview?.refusal ?? session.readError;

  function openColumns(): void {
    setIsChoosingColumns(true);
  }

  async function pickAnotherFile(): Promise<void> {
    const file = await filePicker.pickFile('any');
    if (file) navigation.replace('ImportPreview', { ...params, file });
  }

  const fileCard = <FileCard fileName={params.file.name} preview={preview} onPress={openColumns} />;
  return (
    <Screen
      title={t(`importing.title.${params.entity}`)}
      footer={
        acceptedPreview && (
          <ConfirmBar
            preview={acceptedPreview}
            onCancel={() => navigation.goBack()}
            onConfirm={session.confirmImport}
          />
        )
      }
    >
      {acceptedPreview ? (
        <PreviewList preview={acceptedPreview}>
          {fileCard}
          <ImportQuestions preview={acceptedPreview} onChange={session.changeOptions} />
        </PreviewList>
      ) : (
        <ScrollContent>
          {fileCard}
          {refusal ? (
            <EmptyState
              icon="file-alert-outline"
              tone="danger"
              title={t('importing.refused')}
              message={translateError(t, refusal)}
              action={
                preview && preview.refusal?.code !== 'importTooManyRows'
                  ? { label: t('importing.chooseColumns'), onPress: openColumns }
                  : { label: t('importing.chooseAnotherFile'), onPress: pickAnotherFile }
              }
            />
          ) : (
            <LoadingState />
          )}
        </ScrollContent>
      )}
      {preview && isChoosingColumns && (
        <ColumnsSheet preview={preview} session={session} onClose={() => setIsChoosingColumns(false)} />
      )}
    </Screen>
  );
}

interface ConfirmBarProps {
  preview: ImportPreview;
  onCancel: () => void;
  onConfirm: (preview: ImportPreview) => Promise<void>;
}

function ConfirmBar({ preview, onCancel, onConfirm }: ConfirmBarProps): ReactNode {
  const { t } = useTranslation();
  const count = preview.plan.rows.length;
  const isWaiting = hasOpenQuestion(preview);
  return (
    <>
      {isWaiting && (
        <Text variant="caption" color="warning">
          {t('importing.answerFirst')}
        </Text>
      )}
      <ButtonRow>
        <Button variant="tonal" grow={1} label={t('common.cancel')} onPress={onCancel} />
        <Button
          grow={2}
          label={count > 0 ? t('importing.confirmRows', { count }) : t('importing.confirm')}
          isDisabled={isWaiting || count === 0}
          onPress={() => onConfirm(preview)}
        />
      </ButtonRow>
    </>
  );
}
