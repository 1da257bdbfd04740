import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

const FOLDER = `${CachesDirectoryPath}/shared`;

export async function forgetSharedFiles(): Promise<void> {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
}

/** Opens the share sheet. Closing it is no failure. */
export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  // The receiving app may read a file well after the sheet closes, so it stays until the next.
  await forgetSharedFiles();
  await mkdir(FOLDER);
  await writeFile(`${FOLDER}/${name}`, text, 'utf8');
  await Share.open({
    url: `file://${FOLDER}/${encodeURIComponent(name)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

/** The same, for a message. */
export async function shareText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}
