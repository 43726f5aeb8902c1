import type { DownloadSource } from '@/adapters/types/serviceAdapters';

export async function downloadBlob({ url, headers }: DownloadSource): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download failed: url=${url}, status=${response.status}`);
  return response.blob();
}
