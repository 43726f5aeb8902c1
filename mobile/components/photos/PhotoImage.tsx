import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useServiceContext } from '@/hooks/useSession';
import { resolvePhotoUri } from '@/services/photos/photoFiles';
import type { CapturedPhoto } from '@/services/photos/photoFiles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A `Photo` record, or a photo that a form has not attached yet. */
export type DisplayedPhoto = CapturedPhoto & { remotePath?: string | null };

interface Props {
  photo: DisplayedPhoto;
  contentFit: 'cover' | 'contain';
}

/** Fills its parent with the photo, which is downloaded if the phone does not have it. */
export function PhotoImage({ photo: { id, remotePath = null }, contentFit }: Props): ReactNode {
  const context = useServiceContext();
  const {
    data: uri,
    isPending,
    isError,
  } = useQuery({
    queryKey: ['photo', id, remotePath],
    queryFn: () => resolvePhotoUri(context, id, remotePath),
  });

  if (uri)
    return (
      <Image
        source={uri}
        alt=""
        contentFit={contentFit}
        cachePolicy="memory"
        style={styles.image}
      />
    );
  return (
    <View style={styles.placeholder}>
      {isPending ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <>
          <Icon name={isError ? 'cloud-offline-outline' : 'hourglass-outline'} />
          <Text variant="pill" style={styles.message}>
            {isError ? 'Connect to view' : 'Not received yet'}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.border,
  },
  message: { textAlign: 'center' },
});
