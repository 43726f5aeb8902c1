import type { ComponentType, Ref } from 'react';
import type { PermissionAdapter } from './permissions';
import type { ServiceAdapters } from './serviceAdapters';

export interface ViewfinderHandle {
  /** Resolves the URI of a temporary JPEG. Call it only after `onReady`, and one at a time. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraAdapter extends PermissionAdapter {
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface SignaturePadProps {
  onStrokeStart: () => void;
  /** Receives the `svgPath` of all strokes so far, or null when they draw nothing. */
  onStrokeEnd: (svgPath: string | null) => void;
}

export interface DateTimeInputProps {
  accessibilityLabel: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type HapticFeedback = 'success' | 'error' | 'selection';

export interface DeviceAdapters extends ServiceAdapters {
  camera: CameraAdapter;
  /** Fills its parent. Remount it to clear it. */
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Shows `value`, and opens the platform's picker when pressed. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Resolves false when the dialog is cancelled or dismissed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  playHaptic(feedback: HapticFeedback): void;
  openAppSettings(): void;
}
