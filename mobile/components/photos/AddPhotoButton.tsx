import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing, tones } from '@/constants/theme';
import { useCommand } from '@/hooks/useCommand';
import { usePermission } from '@/hooks/usePermission';
import { useServiceContext } from '@/hooks/useSession';
import type { CapturedPhoto } from '@/services/photos/photoFiles';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { CameraModal } from './CameraModal';
import { CameraNeededBanner } from './CameraNeededBanner';

interface Props {
  /** Receives the stored file. May throw, which keeps the camera open and shows the error. */
  onCapture: (photo: CapturedPhoto) => void;
  variant?: 'icon' | 'standard' | 'large';
}

/** Asks for the camera on first use and opens it. Shows "Camera needed" once it is denied. */
export function AddPhotoButton({ onCapture, variant = 'standard' }: Props): ReactNode {
  const { location } = useServiceContext();
  const { status, requestPermission } = usePermission('camera');
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const openCommand = useCommand(async () => {
    if ((await requestPermission()) !== 'granted') return;
    Keyboard.dismiss();
    // Requesting the fix now lets it arrive while the user aims.
    void location.captureCoordinates();
    setIsCameraOpen(true);
  });

  if (status === 'denied') return <CameraNeededBanner />;

  const buttonProps = {
    icon: 'camera-outline',
    label: 'Add photo',
    onPress: openCommand.run,
  } as const;
  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} variant="secondary" style={variant === 'large' && styles.large} />
      )}
      {isCameraOpen && <CameraModal onCapture={onCapture} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  large: { paddingVertical: spacing.xl, backgroundColor: tones.information.background },
});
