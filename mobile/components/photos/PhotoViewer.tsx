import { formatCoordinates } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { formatDateTime } from '@/services/dateFormats';
import { ErrorBanner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { IconText } from '../ui/IconText';
import { MediaModal } from './MediaModal';
import { PhotoImage } from './PhotoImage';
import type { DisplayedPhoto } from './PhotoImage';

interface Props {
  photo: DisplayedPhoto;
  onClose: () => void;
  onDelete?: () => void;
}

export function PhotoViewer({ photo, onClose, onDelete }: Props): ReactNode {
  const adapters = useAdapters();
  const deleteCommand = useCommand(async () => {
    const isConfirmed = await adapters.requestConfirmation({
      title: 'Delete this photo?',
      message: 'You cannot get it back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete?.();
  });

  return (
    <MediaModal
      closeLabel="Close photo"
      onClose={onClose}
      headerAction={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label="Delete photo"
            color={colors.onPrimary}
            onPress={deleteCommand.run}
          />
        )
      }
      footer={
        <>
          <ErrorBanner message={deleteCommand.errorMessage} />
          <IconText icon="time-outline" color={colors.onPrimary}>
            {formatDateTime(photo.takenAt)}
          </IconText>
          <IconText icon="location-outline" color={colors.onPrimary}>
            {formatCoordinates(photo)}
          </IconText>
        </>
      }
    >
      <PhotoImage photo={photo} contentFit="contain" />
    </MediaModal>
  );
}
