import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderHandle } from '@/adapters/types/deviceAdapters';
import { colors, targetSizes } from '@/constants/theme';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { storeCapturedPhoto } from '@/services/photos/photoFiles';
import type { Capture, CapturedPhoto } from '@/services/photos/photoFiles';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { MediaModal } from './MediaModal';

interface Props {
  /** May throw, which keeps the camera open and shows the error. */
  onCapture: (photo: CapturedPhoto) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: Props): ReactNode {
  const adapters = useAdapters();
  const { Viewfinder } = adapters.camera;
  const context = useServiceContext();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [capture, setCapture] = useState<Capture | null>(null);

  const shutterCommand = useCommand(async () => {
    const takenAt = context.clock.now().toISOString();
    const uri = await viewfinder.current?.takePicture();
    void context.location.refreshCoordinates();
    if (uri) setCapture({ uri, takenAt });
  });
  const saveCommand = useCommand(async (acceptedCapture: Capture) => {
    onCapture(await storeCapturedPhoto(context, acceptedCapture));
    onClose();
  });
  const closeCommand = useCommand(async () => {
    if (saveCommand.isPending) return;
    const isConfirmed =
      capture === null ||
      (await adapters.requestConfirmation({
        title: 'Discard this photo?',
        message: 'It is not saved until you choose Use photo.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  });

  return (
    <MediaModal
      closeLabel="Close camera"
      onClose={closeCommand.run}
      headerAction={
        !capture && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            color={colors.onPrimary}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      footer={
        capture ? (
          <>
            <ErrorBanner message={saveCommand.errorMessage} />
            <Button
              variant="secondary"
              label="Retake"
              isDisabled={saveCommand.isPending}
              onPress={() => setCapture(null)}
            />
            <Button
              label="Use photo"
              isPending={saveCommand.isPending}
              onPress={() => saveCommand.run(capture)}
              style={styles.largeButton}
            />
          </>
        ) : (
          <>
            <ErrorBanner
              message={
                cameraState === 'failed'
                  ? 'The camera did not start. Close other apps that use it, then try again.'
                  : shutterCommand.errorMessage
              }
            />
            <Button
              label="Take photo"
              icon="camera-outline"
              isDisabled={cameraState !== 'ready'}
              isPending={shutterCommand.isPending}
              onPress={shutterCommand.run}
              style={styles.largeButton}
            />
          </>
        )
      }
    >
      <Viewfinder
        ref={viewfinder}
        isTorchOn={isTorchOn && !capture}
        onReady={() => setCameraState('ready')}
        onError={() => setCameraState('failed')}
      />
      {capture && (
        <Image
          source={capture.uri}
          alt="Photo just taken"
          contentFit="contain"
          cachePolicy="none"
          style={styles.capture}
        />
      )}
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  capture: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.mediaBackground },
  largeButton: { minHeight: targetSizes.large },
});
