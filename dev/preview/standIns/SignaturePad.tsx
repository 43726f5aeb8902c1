import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@fieldvouch/domain';
import { useState } from 'react';
import type { PointerEvent, ReactNode } from 'react';
import type { SignaturePadProps } from '@/adapters/types/deviceAdapters';
import { colors } from '@/constants/theme';

function formatPoint({ currentTarget, clientX, clientY }: PointerEvent<SVGSVGElement>): string {
  const bounds = currentTarget.getBoundingClientRect();
  const scale = SIGNATURE_WIDTH / bounds.width;
  return `${Math.round((clientX - bounds.left) * scale)} ${Math.round((clientY - bounds.top) * scale)}`;
}

export function SignaturePad({ onStrokeStart, onStrokeEnd }: SignaturePadProps): ReactNode {
  const [svgPath, setSvgPath] = useState('');

  function appendCommand(command: string): void {
    setSvgPath((currentPath) => currentPath + command);
  }

  return (
    <svg
      viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}
      style={{ width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        appendCommand(`M${formatPoint(event)}`);
        onStrokeStart();
      }}
      onPointerMove={(event) => {
        if (event.currentTarget.hasPointerCapture(event.pointerId))
          appendCommand(`L${formatPoint(event)}`);
      }}
      onLostPointerCapture={() => onStrokeEnd(svgPath.includes('L') ? svgPath : null)}
    >
      <path d={svgPath} fill="none" stroke={colors.text} strokeWidth={4} strokeLinecap="round" />
    </svg>
  );
}
