import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '@/constants/theme';
import { Touchable } from '../ui/Touchable';
import { WrapRow } from '../ui/WrapRow';
import { PhotoImage } from './PhotoImage';
import type { DisplayedPhoto } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface Props<Item> {
  photos: Item[];
  onDelete?: (photo: Item) => void;
  /** Limits `onDelete` to some of the photos. */
  canDelete?: (photo: Item) => boolean;
}

/** Thumbnails that open the full-screen viewer. Renders nothing without photos. */
export function PhotoGrid<Item extends DisplayedPhoto>({
  photos,
  onDelete,
  canDelete = () => true,
}: Props<Item>): ReactNode {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find((photo) => photo.id === openPhotoId);
  if (photos.length === 0) return null;

  return (
    <WrapRow>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`View photo ${index + 1} of ${photos.length}`}
          onPress={() => setOpenPhotoId(photo.id)}
          style={styles.thumbnail}
        >
          <PhotoImage photo={photo} contentFit="cover" />
        </Touchable>
      ))}
      {openPhoto && (
        <PhotoViewer
          photo={openPhoto}
          onClose={() => setOpenPhotoId(null)}
          onDelete={onDelete && canDelete(openPhoto) ? () => onDelete(openPhoto) : undefined}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 80, overflow: 'hidden', borderRadius: radii.input },
});
