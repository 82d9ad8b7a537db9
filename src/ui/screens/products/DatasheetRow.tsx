import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FormAttachment,
  type PendingAttachment,
  getAttachment,
  getAttachmentSummary,
  toPendingAttachment,
} from '../../../core/attachments';
import { readDatasheetAttachment } from '../../../platform';
import { Avatar, FieldFrame, useFormField } from '../../components';
import { AttachmentRow } from '../../components/attachments/AttachmentRow';
import { useAppNavigation, usePlatform, useRecord, useStore } from '../../hooks';

interface DatasheetRowProps {
  datasheet: FormAttachment;
  onChange: (datasheet: PendingAttachment | null) => unknown;
}

/** Attaches a product's PDF data sheet, or opens and removes it. */
export function DatasheetRow({ datasheet, onChange }: DatasheetRowProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { fileCache, filePicker } = usePlatform();
  const storedFile = useRecord(getAttachmentSummary, typeof datasheet === 'string' ? datasheet : null);

  async function attachDatasheet(): Promise<void> {
    const file = await filePicker.pickFile('pdf');
    if (file) await onChange(toPendingAttachment(await readDatasheetAttachment(fileCache, file)));
  }

  async function openDatasheet(source: string | PendingAttachment): Promise<void> {
    const { fileName, mimeType, content } =
      typeof source === 'string' ? await store.runQuery(getAttachment, source) : source.getFile();
    const file = await fileCache.createFile(fileName, mimeType, content);
    navigation.navigate('PdfPreview', { title: t('devices.datasheet.title'), file });
  }

  if (!datasheet) {
    return (
      <AttachmentRow
        title={t('devices.datasheet.attach')}
        subtitle={t('devices.datasheet.hint')}
        leading={<Avatar icon="paperclip" />}
        onPress={attachDatasheet}
        removal={false}
      />
    );
  }
  return (
    <AttachmentRow
      title={t('devices.datasheet.open')}
      subtitle={(typeof datasheet === 'string' ? storedFile : datasheet.getFile())?.fileName}
      leading={<Avatar icon="file-document-outline" />}
      onPress={() => openDatasheet(datasheet)}
      removal={{ label: t('devices.datasheet.remove'), onPress: () => onChange(null) }}
    />
  );
}

/** In the form, a change takes effect on Save. */
export function DatasheetField(): ReactNode {
  const { value, setValue } = useFormField<FormAttachment>('datasheet');
  return (
    <FieldFrame>
      <DatasheetRow datasheet={value} onChange={setValue} />
    </FieldFrame>
  );
}
