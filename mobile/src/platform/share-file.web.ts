import type { SharedFile } from './share-file';

let lastUrl = '';

export async function forgetSharedFiles(): Promise<void> {
  URL.revokeObjectURL(lastUrl);
}

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  await forgetSharedFiles();
  lastUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}

export function shareText(text: string): Promise<void> {
  return shareFile({ name: 'Sulear.txt', mimeType: 'text/plain', text });
}
