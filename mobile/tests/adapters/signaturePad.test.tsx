import { readFileSync } from 'node:fs';
import { signatureRowSchema } from '@fieldvouch/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SignaturePad } from '@/adapters/SignaturePad';
import { convertToSvgPath } from '@/adapters/signaturePath';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const svgPathSchema = signatureRowSchema.shape.svgPath;

/**
 * Each fixture is the output of react-native-signature-canvas 5.1.1's own HTML for touch input in
 * Chromium. The pad is 300 × 150, except in `fractionalViewBox`: 385 × 193 at pixel ratio 2.625.
 */
function readFixture(name) {
  return readFileSync(`${__dirname}/signatures/${name}.svg`, 'utf8');
}

function encodeDataUrl(svg) {
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

describe('convertToSvgPath', () => {
  function convertFixture(name) {
    return convertToSvgPath(encodeDataUrl(readFixture(name)));
  }

  function convertRepeatedSignature(repeatCount) {
    const svg = readFixture('normalSignature').replace(/<path.*<\/path>/, (paths) =>
      paths.repeat(repeatCount),
    );
    return convertToSvgPath(encodeDataUrl(svg));
  }

  it('scales a stroke into the 600 × 300 box', () => {
    expect(convertFixture('straightStroke')).toBe(
      'M60 100C90 100 90 100 120 100C150 100 150 100 180 100',
    );
  });

  it('joins the segments of a three-stroke signature into three subpaths', () => {
    expect(convertFixture('normalSignature').match(/M[\d ]+/g)).toEqual([
      'M80 240',
      'M90 176',
      'M296 180',
    ]);
  });

  it('keeps every segment of a signature', () => {
    const segmentCount = readFixture('normalSignature').match(/<path /g).length;

    expect(convertFixture('normalSignature').match(/C/g)).toHaveLength(segmentCount);
  });

  it('keeps a dot that accompanies a stroke', () => {
    expect(convertFixture('strokeAndDot')).toBe('M60 100C90 100 90 100 120 100M200 80h0.1');
  });

  it('returns null for a dot alone', () => {
    expect(convertFixture('dot')).toBeNull();
  });

  it('returns null for a two-point stroke, which the library exports as an empty SVG', () => {
    expect(convertFixture('twoPointStroke')).toBeNull();
  });

  it('scales from a fractional viewBox', () => {
    expect(convertFixture('fractionalViewBox')).toMatch(/^M8 8C[\d ]+ 299 149C[\d ]+ 584 285$/);
  });

  it('keeps a stroke that leaves the pad inside the box', () => {
    const points = convertFixture('strokeLeavingPad')
      .match(/-?\d+ -?\d+/g)
      .map((point) => point.split(' ').map(Number));

    expect(points.filter(([x, y]) => x < 0 || x > 600 || y < 0 || y > 300)).toEqual([]);
  });

  it('draws no line along the edge between leaving and re-entering the pad', () => {
    expect(convertFixture('strokeLeavingPad')).toContain(' 40 0M400 0');
  });

  it.each([1, 100])('satisfies the row schema with a signature drawn %i times', (repeatCount) => {
    const svgPath = convertRepeatedSignature(repeatCount);

    expect(svgPathSchema.safeParse(svgPath).error).toBeUndefined();
  });

  it('leaves a drawing above the size limit for the schema to refuse, rather than truncating it', () => {
    const svgPath = convertRepeatedSignature(200);

    expect(() => svgPathSchema.parse(svgPath)).toThrow('This signature is too detailed');
  });

  it('throws when the image has no viewBox', () => {
    expect(() => convertToSvgPath(encodeDataUrl('<svg></svg>'))).toThrow(
      'Invalid signature viewBox',
    );
  });
});

describe('SignaturePad', () => {
  const onStrokeStart = jest.fn();
  const onStrokeEnd = jest.fn();
  const injectJavaScript = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    render(<SignaturePad onStrokeStart={onStrokeStart} onStrokeEnd={onStrokeEnd} />, {
      createNodeMock: () => ({ injectJavaScript }),
    });
  });

  function getWebView() {
    return screen.UNSAFE_getByType('WebView');
  }

  function postMessage(data) {
    fireEvent(getWebView(), 'message', { nativeEvent: { data } });
  }

  it('has the library export SVG', () => {
    expect(getWebView().props.source.html).toContain("imageType = 'image/svg+xml'");
  });

  it('reports the start of a stroke', () => {
    postMessage('BEGIN');

    expect(onStrokeStart).toHaveBeenCalledTimes(1);
  });

  it('reads the signature when a stroke ends', () => {
    postMessage('END');

    expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('readSignature()'));
  });

  it('reads the signature when the system cancels a stroke', () => {
    fireEvent(getWebView(), 'touchCancel');

    expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('readSignature()'));
  });

  it('reports the exported SVG as path data', () => {
    postMessage(encodeDataUrl(readFixture('strokeAndDot')));

    expect(onStrokeEnd).toHaveBeenCalledWith('M60 100C90 100 90 100 120 100M200 80h0.1');
  });

  it('reports null for an empty pad', () => {
    postMessage('EMPTY');

    expect(onStrokeEnd).toHaveBeenCalledWith(null);
  });
});
