import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Rejects an inverted code, as many scanners do. */
export function decodeQrCode(pngBuffer) {
  const { data, width, height } = PNG.sync.read(pngBuffer);
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}
