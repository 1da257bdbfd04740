import { crc32 } from 'node:zlib';
import { PNG } from 'pngjs';

// Terrarium is heights as a picture: a pixel is 256 × red + green + blue ÷ 256 − 32,768 metres.

export const TILE_PIXELS = 256;
const ZERO = 32_768;
const PNG_SIGNATURE_BYTES = 8;

/** A tile's heights in whole metres, row by row from the north. */
export function decodeTerrarium(png: Uint8Array): Int16Array {
  const { width, height, data } = PNG.sync.read(Buffer.from(png), { checkCRC: false });
  if (width !== TILE_PIXELS || height !== TILE_PIXELS) {
    throw new Error(`its tiles are ${width} by ${height} pixels, not ${TILE_PIXELS}`);
  }
  const heights = new Int16Array(width * height);
  for (let pixel = 0; pixel < heights.length; pixel++) {
    heights[pixel] = 256 * data[4 * pixel]! + data[4 * pixel + 1]! - ZERO;
  }
  return heights;
}

export function encodeTerrarium(heights: Int16Array): Buffer {
  const png = new PNG({ width: TILE_PIXELS, height: TILE_PIXELS });
  heights.forEach((metres, pixel) =>
    png.data.writeUInt32BE((metres + ZERO) * 0x10000 + 0xff, 4 * pixel),
  );
  return PNG.sync.write(png, { filterType: 2 });
}

/** Whether each chunk of a PNG matches its checksum. Far quicker than decoding it. */
export function isWholePng(bytes: Uint8Array): boolean {
  const png = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  // A chunk is its data's length, its type, its data, and a checksum of those two.
  for (let at = PNG_SIGNATURE_BYTES; at + 12 <= png.length;) {
    const end = at + 8 + png.readUInt32BE(at);
    if (end + 4 > png.length || crc32(png.subarray(at + 4, end)) !== png.readUInt32BE(end)) {
      return false;
    }
    if (png.toString('latin1', at + 4, at + 8) === 'IEND') {
      return true;
    }
    at = end + 4;
  }
  return false;
}
