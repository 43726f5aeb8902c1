import type { ServiceContext } from './context';
import { UserFacingError } from './errorMessages';

/** Downloads the server's `pdfPath` and opens it in the share sheet as `baseName`.pdf. */
export async function sharePdf(
  { adapters, apiClient }: ServiceContext,
  baseName: string,
  pdfPath: string,
): Promise<void> {
  try {
    await adapters.sharing.shareDownloadedFile(
      { name: `${baseName}.pdf`, mimeType: 'application/pdf' },
      apiClient.getDownloadSource(pdfPath),
    );
  } catch (cause) {
    throw new UserFacingError(
      "The PDF didn't download. Check your connection and free storage, then try again.",
      { cause },
    );
  }
}
