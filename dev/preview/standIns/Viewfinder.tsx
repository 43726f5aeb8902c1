import { useImperativeHandle, useState } from 'react';
import type { ReactNode } from 'react';
import type { ViewfinderProps } from '@/adapters/types/deviceAdapters';

/** Draws a gauge on a pipe and returns it as a JPEG data URL. */
function drawSampleScene(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
  const graphics = canvas.getContext('2d');
  if (!graphics) throw new Error('Canvas has no 2d context');

  const shapes: [string, string][] = [
    ['#9aa5ad', 'M0 0H900V1200H0Z'],
    ['#b0703c', 'M0 820H900V960H0ZM410 600H490V830H410Z'],
    ['#2f3942', 'M190 460a260 260 0 1 0 520 0a260 260 0 1 0-520 0'],
    ['#f8fafc', 'M220 460a230 230 0 1 0 460 0a230 230 0 1 0-460 0'],
    ['#b91c1c', 'M432 448L590 310L466 478Z'],
    ['#2f3942', 'M420 460a30 30 0 1 0 60 0a30 30 0 1 0-60 0'],
  ];
  for (const [color, pathData] of shapes) {
    graphics.fillStyle = color;
    graphics.fill(new Path2D(pathData));
  }
  return canvas.toDataURL('image/jpeg');
}

/** Shows a drawn scene, so that it works on a computer without a camera. */
export function Viewfinder({ ref, isTorchOn, onReady }: ViewfinderProps): ReactNode {
  const [sceneUri] = useState(drawSampleScene);
  useImperativeHandle(ref, () => ({ takePicture: async () => sceneUri }));

  const filter = isTorchOn ? 'brightness(1.3)' : undefined;
  return (
    <img
      src={sceneUri}
      alt=""
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', filter }}
    />
  );
}
