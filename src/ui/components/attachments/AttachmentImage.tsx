import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { Image, type ImageProps } from 'react-native';
import { type PendingAttachment, getImageUris, toDataUri } from '../../../core/attachments';
import { useStore } from '../../hooks';

interface VariantImageProps extends Omit<ImageProps, 'source'> {
  variant: 'thumbnail' | 'content';
}

/** A thumbnail stays cached for this long after its row has left the screen, for scrolling back. */
const THUMBNAIL_CACHE_TIME_MS = 30_000;

/** Shows a stored image by its ID, or one that a form has yet to store. */
export function AttachmentImage({
  image,
  ...props
}: VariantImageProps & { image: string | PendingAttachment }): ReactNode {
  if (typeof image !== 'string') return <PendingImage {...props} image={image} />;
  // The key keeps a recycled row from showing its previous image while the next one loads.
  return <StoredImage key={image} {...props} imageId={image} />;
}

function StoredImage({ imageId, variant, ...props }: VariantImageProps & { imageId: string }): ReactNode {
  const store = useStore();
  // An attachment never changes, so all screens share the result and no commit reloads it.
  const { data: uris } = useQuery({
    queryKey: ['image', imageId, variant],
    queryFn: () => store.runQuery(getImageUris, [imageId], variant),
    staleTime: 'static',
    gcTime: variant === 'thumbnail' ? THUMBNAIL_CACHE_TIME_MS : 0,
  });
  return <Image {...props} fadeDuration={0} source={uris && { uri: uris[imageId] }} />;
}

function PendingImage({
  image,
  variant,
  ...props
}: VariantImageProps & { image: PendingAttachment }): ReactNode {
  const uri = useMemo(() => {
    const file = image.getFile();
    return toDataUri(file.mimeType, file[variant] ?? file.content);
  }, [image, variant]);
  return <Image {...props} source={{ uri }} />;
}
