import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type FormAttachment, toPendingAttachment } from '../../../core/attachments';
import { type CachedFile, type ImageSource, readImageAttachment } from '../../../platform';
import { useFeedback, usePlatform } from '../../hooks';
import { LIGHT_COLORS, RADIUS, SIZES } from '../../theme';
import { Avatar } from '../base';
import { FieldFrame, useFormField } from '../forms';
import { AttachmentImage } from './AttachmentImage';
import { AttachmentRow } from './AttachmentRow';
import { useFormSnapshot } from './form-recovery';

/** An image from the library or the camera, which is stored when the form is saved. */
export function ImageField({ name }: { name: 'photo' | 'logo' | 'stamp' }): ReactNode {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { runWithProgress, showActions } = useFeedback();
  const { value, setValue } = useFormField<FormAttachment>(name);
  const kind = name === 'photo' ? 'photo' : 'graphic';
  const title = t(`devices.${name}.${value ? 'change' : 'add'}`);

  async function attachImage(file: CachedFile): Promise<void> {
    const attachment = await runWithProgress(t('devices.preparingImage'), () =>
      readImageAttachment(platform, file, kind),
    );
    setValue(toPendingAttachment(attachment));
  }

  const serializeForm = useFormSnapshot(name, attachImage);

  async function pickImage(source: ImageSource): Promise<void> {
    const file = await platform.imagePicker.pickImage(source, serializeForm());
    if (file) await attachImage(file);
  }

  function showSources(): void {
    showActions({
      title,
      actions: [
        { label: t('devices.takePhoto'), icon: 'camera-outline', onPress: () => pickImage('camera') },
        { label: t('devices.chooseImage'), icon: 'image-outline', onPress: () => pickImage('library') },
      ],
    });
  }

  const preview = value && (
    <AttachmentImage
      aria-hidden
      image={value}
      variant="thumbnail"
      resizeMode={kind === 'photo' ? 'cover' : 'contain'}
      style={[styles.preview, styles[kind]]}
    />
  );
  return (
    <FieldFrame>
      <AttachmentRow
        title={title}
        subtitle={value ? undefined : t(`devices.${name}.hint`)}
        leading={preview || <Avatar icon={ICONS[name]} />}
        onPress={showSources}
        removal={Boolean(value) && { label: t(`devices.${name}.remove`), onPress: () => setValue(null) }}
      />
    </FieldFrame>
  );
}

const ICONS = { photo: 'camera-plus-outline', logo: 'image-outline', stamp: 'stamper' } as const;

const styles = StyleSheet.create({
  // White in both themes, like the paper that a transparent graphic is printed on.
  preview: { height: 1.5 * SIZES.avatar, borderRadius: RADIUS.sm, backgroundColor: LIGHT_COLORS.surface },
  photo: { aspectRatio: 1 },
  graphic: { aspectRatio: 1.5 },
});
