import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { CapturedPhoto } from '@/services/photos/photoFiles';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Field } from '../ui/Field';
import type { FieldProps } from '../ui/Field';

interface Props extends FieldProps {
  photos: CapturedPhoto[];
  onChange: (photos: CapturedPhoto[]) => void;
}

/** Collects the photos that a form attaches when it is saved. */
export function PhotosField({ photos, onChange, ...fieldProps }: Props): ReactNode {
  return (
    <Field {...fieldProps}>
      <View style={styles.content}>
        <PhotoGrid
          photos={photos}
          onDelete={(deletedPhoto) => onChange(photos.filter(({ id }) => id !== deletedPhoto.id))}
        />
        <AddPhotoButton onCapture={(photo) => onChange([...photos, photo])} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
