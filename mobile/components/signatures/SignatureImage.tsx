import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { colors } from '@/constants/theme';

export function SignatureImage({
  svgPath,
  signerName,
}: {
  svgPath: string;
  signerName: string;
}): ReactNode {
  return (
    <View accessible role="img" aria-label={`Signature of ${signerName}`} style={styles.frame}>
      <Svg viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`} width="100%" height="100%">
        <Path
          d={svgPath}
          fill="none"
          stroke={colors.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 200, aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT },
});
