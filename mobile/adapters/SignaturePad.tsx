import { useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import type { SignatureViewRef } from 'react-native-signature-canvas';
import { colors } from '@/constants/theme';
import { convertToSvgPath } from './signaturePath';
import type { SignaturePadProps } from './types/deviceAdapters';

/** Removes the library's frame and buttons, so that its canvas fills the pad. */
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ onStrokeStart, onStrokeEnd }: SignaturePadProps): ReactNode {
  const canvas = useRef<SignatureViewRef>(null);

  /** Runs after every stroke, because a WebView that the system kills reloads blank. */
  function readSignature(): void {
    canvas.current?.readSignature();
  }

  return (
    // The library reports no end for a stroke that the system cancels, as on an incoming call.
    <View onTouchCancel={readSignature} style={styles.pad}>
      <SignatureCanvas
        ref={canvas}
        imageType="image/svg+xml"
        penColor={colors.text}
        minWidth={1}
        maxWidth={1.5}
        webStyle={WEB_STYLE}
        nestedScrollEnabled
        onBegin={onStrokeStart}
        onEnd={readSignature}
        onOK={(dataUrl) => onStrokeEnd(convertToSvgPath(dataUrl))}
        onEmpty={() => onStrokeEnd(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pad: { flex: 1 } });
