import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Product } from '../../../core/products';
import { Avatar, Button, Dialog, Touchable } from '../../components';
import { AttachmentImage } from '../../components/attachments/AttachmentImage';
import { RADIUS } from '../../theme';

/** The product's thumbnail, which opens the full photo. */
export function ProductPhoto({ product: { name, photoId } }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function closePhoto(): void {
    setIsOpen(false);
  }

  if (!photoId) return <Avatar icon="package-variant-closed" size="large" />;
  return (
    <>
      <Touchable aria-label={t('devices.photo.view')} onPress={() => setIsOpen(true)}>
        <AttachmentImage aria-hidden image={photoId} variant="thumbnail" style={styles.thumbnail} />
      </Touchable>
      {isOpen && (
        <Dialog
          title={name}
          onDismiss={closePhoto}
          buttons={<Button variant="text" label={t('common.close')} onPress={closePhoto} />}
        >
          <AttachmentImage
            aria-label={name}
            image={photoId}
            variant="content"
            resizeMode="contain"
            style={styles.photo}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 88, borderRadius: RADIUS.lg },
  photo: { width: '100%', aspectRatio: 1 },
});
