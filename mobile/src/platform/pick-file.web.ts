import type { PickedFile } from './pick-file';

export async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise(resolve =>
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click(),
  );
  const file = input.files?.[0];
  return file
    ? {
        name: file.name,
        read: async maxBytes =>
          file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()),
      }
    : null;
}
