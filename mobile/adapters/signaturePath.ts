import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@fieldvouch/domain';

interface Point {
  x: number;
  y: number;
}

// react-native-signature-canvas writes a <path d="M x,y C x,y x,y x,y"> for each segment of a
// stroke, and a <circle> for each dot, in the CSS pixels of its viewBox.
const VIEW_BOX_PATTERN = /viewBox="0 0 ([\d.]+) ([\d.]+)"/;
const SEGMENT_PATTERN = /<path d="M (\S+) C (\S+) (\S+) (\S+)"/g;
const DOT_PATTERN = /<circle [^>]*cx="(\S+)" cy="(\S+)"/g;

/** Returns the factor that fits the viewBox of `svg` into the signature box without distortion. */
function calculateScale(svg: string): number {
  const [, width, height] = VIEW_BOX_PATTERN.exec(svg) ?? [];
  const scale = Math.min(SIGNATURE_WIDTH / Number(width), SIGNATURE_HEIGHT / Number(height));
  if (!Number.isFinite(scale)) {
    throw new Error(`Invalid signature viewBox: width=${width}, height=${height}`);
  }
  return scale;
}

/** `coordinates` has the form "x,y". */
function scalePoint(coordinates: string, scale: number): Point {
  const [x, y] = coordinates.split(',');
  return { x: Math.round(Number(x) * scale), y: Math.round(Number(y) * scale) };
}

function isInsideBox({ x, y }: Point): boolean {
  return x >= 0 && x <= SIGNATURE_WIDTH && y >= 0 && y <= SIGNATURE_HEIGHT;
}

function clampCoordinate(coordinate: number, maximum: number): number {
  return Math.min(Math.max(coordinate, 0), maximum);
}

function formatPoint({ x, y }: Point): string {
  return `${clampCoordinate(x, SIGNATURE_WIDTH)} ${clampCoordinate(y, SIGNATURE_HEIGHT)}`;
}

/** Joins consecutive segments, and omits those outside the pad, which the signer did not see. */
function convertSegments(svg: string, scale: number): string {
  let pathData = '';
  let previousEndPoint: string | undefined;
  for (const match of svg.matchAll(SEGMENT_PATTERN)) {
    const points = match.slice(1).map((coordinates) => scalePoint(coordinates, scale));
    if (!points.some(isInsideBox)) continue;

    const [startPoint, ...curvePoints] = points.map(formatPoint);
    if (startPoint !== previousEndPoint) pathData += `M${startPoint}`;
    pathData += `C${curvePoints.join(' ')}`;
    previousEndPoint = curvePoints.at(-1);
  }
  return pathData;
}

/** A dot becomes a very short line, because some renderers draw no cap on a zero-length one. */
function convertDots(svg: string, scale: number): string {
  return [...svg.matchAll(DOT_PATTERN)]
    .map(([, x, y]) => scalePoint(`${x},${y}`, scale))
    .filter(isInsideBox)
    .map((point) => `M${formatPoint(point)}h0.1`)
    .join('');
}

/**
 * Converts the pad's base64 SVG data URL to an `svgPath`. Returns null unless it has a stroke, so
 * that an accidental tap does not count as a signature.
 */
export function convertToSvgPath(dataUrl: string): string | null {
  const svg = atob(dataUrl.slice(dataUrl.indexOf(',') + 1));
  const scale = calculateScale(svg);
  const strokePathData = convertSegments(svg, scale);
  return strokePathData === '' ? null : strokePathData + convertDots(svg, scale);
}
