import type { SharingAdapter } from '@/adapters/types/serviceAdapters';
import { downloadBlob } from './download';

function saveToDownloads(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
}

/** A file becomes a browser download, and text appears in a prompt to copy from. */
export const sharing: SharingAdapter = {
  shareTextFile: async (file, content) =>
    saveToDownloads(file.name, new Blob([content], { type: file.mimeType })),
  shareDownloadedFile: async (file, source) =>
    saveToDownloads(file.name, await downloadBlob(source)),
  async shareText(text) {
    window.prompt('Share', text);
  },
};
