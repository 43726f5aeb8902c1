import { formatCoordinates } from '@fieldvouch/domain';
import type { Photo } from '@fieldvouch/domain';
import sharp from 'sharp';
import { formatDateTime } from '../../dateFormats';
import { collapseWhitespace, drawHeading, drawText, reserveHeight } from '../../pdf/text';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN, TEXT_STYLES } from '../../pdf/theme';
import { getPhotoFileKey } from '../../photos/photoFiles';
import type { FileStore } from '../../storage/fileStore';
import type { Inspection } from '../inspection';
import { describePhotoSubject } from './references';

const COLUMN_COUNT = 2;
const COLUMN_GAP = 16;
const FRAME_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / COLUMN_COUNT;
const FRAME_HEIGHT = (FRAME_WIDTH * 3) / 4;
/** Two lines. The tables hold the full text. */
const SUBJECT_HEIGHT = 22;
const ROW_HEIGHT = FRAME_HEIGHT + 54;
/** About 240 dots per inch across `FRAME_WIDTH`. */
const MAX_SIDE_PIXELS = 800;

/** Also applies the EXIF orientation and removes all metadata. */
function downscalePhoto(content: Buffer): Promise<Buffer> {
  return sharp(content)
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 72 })
    .toBuffer();
}

function drawFrame(document: PDFKit.PDFDocument, image: Buffer | null, x: number, y: number): void {
  document.rect(x, y, FRAME_WIDTH, FRAME_HEIGHT).fill(COLORS.panel);
  if (image) {
    document.image(image, x, y, {
      fit: [FRAME_WIDTH, FRAME_HEIGHT],
      align: 'center',
      valign: 'center',
    });
  } else {
    drawText(document, 'Photo taken but not received', TEXT_STYLES.body, {
      x,
      y: y + (FRAME_HEIGHT - TEXT_STYLES.body.size) / 2,
      width: FRAME_WIDTH,
      align: 'center',
    });
  }
}

function drawCaption(
  document: PDFKit.PDFDocument,
  inspection: Inspection,
  photo: Photo,
  { x, y }: { x: number; y: number },
): void {
  const options = { x, width: FRAME_WIDTH };
  const takenAt = formatDateTime(photo.takenAt, inspection.organisation.timeZone);
  const subject = collapseWhitespace(describePhotoSubject(inspection, photo) ?? '');
  drawText(document, `Photo ${inspection.photos.indexOf(photo) + 1}`, TEXT_STYLES.strong, {
    ...options,
    y,
  });
  drawText(document, `${takenAt} · ${formatCoordinates(photo)}`, TEXT_STYLES.caption, {
    ...options,
    y: y + 1.4,
    align: 'right',
  });
  drawText(document, subject, TEXT_STYLES.caption, {
    ...options,
    y: document.y + 3,
    height: SUBJECT_HEIGHT,
    ellipsis: true,
  });
}

/** Reads one photo at a time, so memory does not grow with the photo count. */
export async function drawPhotos(
  document: PDFKit.PDFDocument,
  inspection: Inspection,
  fileStore: FileStore,
): Promise<void> {
  const { photos, organisation } = inspection;
  if (photos.length === 0) return;

  drawHeading(document, 'Photos', ROW_HEIGHT);
  for (let firstIndex = 0; firstIndex < photos.length; firstIndex += COLUMN_COUNT) {
    reserveHeight(document, ROW_HEIGHT);
    const top = document.y;
    const rowPhotos = photos.slice(firstIndex, firstIndex + COLUMN_COUNT);
    for (const [columnIndex, photo] of rowPhotos.entries()) {
      const x = PAGE_MARGIN + columnIndex * (FRAME_WIDTH + COLUMN_GAP);
      const fileKey = getPhotoFileKey(organisation.id, photo.id);
      const image =
        photo.remotePath === null ? null : await downscalePhoto(await fileStore.readFile(fileKey));
      drawFrame(document, image, x, top);
      drawCaption(document, inspection, photo, { x, y: top + FRAME_HEIGHT + 6 });
    }
    document.y = top + ROW_HEIGHT;
  }
}
