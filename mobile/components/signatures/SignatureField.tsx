import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@fieldvouch/domain';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/hooks/useRuntime';
import { Button } from '../ui/Button';
import { Field, inputStyles } from '../ui/Field';

interface Props {
  /** Receives null when the pad is cleared or its strokes draw nothing. */
  onChange: (svgPath: string | null) => void;
  /**
   * A scrolling parent must stop scrolling during a stroke, or it takes the gesture. Pass a function
   * whose identity is stable.
   */
  onDrawingChange: (isDrawing: boolean) => void;
  errorMessage?: string | null;
}

export function SignatureField({ onChange, onDrawingChange, errorMessage }: Props): ReactNode {
  const { SignaturePad } = useAdapters();
  const [clearCount, setClearCount] = useState(0);
  // A pad that unmounts during a stroke never reports the stroke's end.
  useEffect(() => () => onDrawingChange(false), [onDrawingChange]);

  function reportPath(svgPath: string | null): void {
    onDrawingChange(false);
    onChange(svgPath);
  }

  function clearPad(): void {
    setClearCount(clearCount + 1);
    reportPath(null);
  }

  return (
    <View>
      <Field label="Sign in the box" errorMessage={errorMessage}>
        <View
          aria-label="Signature pad"
          style={[inputStyles.frame, styles.pad, Boolean(errorMessage) && inputStyles.invalid]}
        >
          <SignaturePad
            key={clearCount}
            onStrokeStart={() => onDrawingChange(true)}
            onStrokeEnd={reportPath}
          />
        </View>
      </Field>
      <Button
        variant="plain"
        label="Clear signature"
        onPress={clearPad}
        style={styles.clearButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'stretch', aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT },
  clearButton: { alignSelf: 'flex-end' },
});
