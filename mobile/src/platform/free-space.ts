import { getFSInfo } from '@dr.pogodin/react-native-fs';

/** In bytes, on the storage that holds the app's data. */
export async function freeSpace(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}
