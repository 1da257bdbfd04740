import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';

export interface PickedFile {
  name: string;
  /** Null for a file over `maxBytes`, which is never loaded. */
  read(maxBytes: number): Promise<Uint8Array | null>;
}

async function readCopy(uri: string, maxBytes: number): Promise<Uint8Array | null> {
  // A fixed name, because the copy's address is percent-encoded and the file system does not decode.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android will not copy an empty file.
    if (copy.copyError.startsWith('No data was copied')) {
      return new Uint8Array();
    }
    throw new Error(copy.copyError);
  }
  try {
    const { size } = await stat(copy.localUri);
    return size > maxBytes ? null : toByteArray(await readFile(copy.localUri, 'base64'));
  } finally {
    await unlink(copy.localUri);
  }
}

/** Offers every file, since Android knows no type for GPX. Null if the traveller cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick();
    return {
      name: name ?? '',
      read: async maxBytes => ((size ?? 0) > maxBytes ? null : readCopy(uri, maxBytes)),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
