import { readFileSync } from 'node:fs';
import { ready } from 'zpl-renderer-js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const IMAGE_HEIGHT = 40;
// ZPL is in dots, so the renderer's density only sizes its canvas.
const DOTS_PER_MM = 8;

// Without wasmBinary the decoder downloads its module.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

/** Renders `zpl` on a label of the given size in dots, and decodes its barcodes. */
export async function decodeZpl(zpl, { width, height }) {
  const { api } = await ready;
  const png = await api.zplToBase64Async(
    zpl,
    width / DOTS_PER_MM,
    height / DOTS_PER_MM,
    DOTS_PER_MM,
  );
  return readBarcodes(Uint8Array.from(Buffer.from(png, 'base64')));
}

/** Draws a layout's bars as a greyscale PGM image, and decodes it. */
export function decodeBars({ width, barcode }) {
  const pixelRow = Buffer.alloc(width, 255);
  barcode.bars.forEach(bar => pixelRow.fill(0, bar.x, bar.x + bar.width));
  const image = Buffer.concat([
    Buffer.from(`P5 ${width} ${IMAGE_HEIGHT} 255\n`),
    ...Array(IMAGE_HEIGHT).fill(pixelRow),
  ]);
  return readBarcodes(Uint8Array.from(image));
}
