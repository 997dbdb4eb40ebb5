import { PNG } from 'pngjs';

const SIDE = 320;
const GROUNDS = [0xbfd6ea, 0xf6e3c4, 0xc7dbcd, 0xd8cfec, 0xf0c9ce];
const SKINS = [0xf1c9a5, 0x8d5a3b, 0xd9a577, 0x5e3b28];
const HAIRS = [0x2b2024, 0x7a4a26, 0x1c1a22, 0xb9b4b0, 0xa8552c];
const SHIRTS = [0x3f5f7f, 0xa14d4a, 0x47705c, 0xd6a13f, 0x574a7d, 0x30303a];

/** A drawn head and shoulders, as a PNG, which an image view shows whatever the file is called. */
export function drawPortrait(number) {
  const pick = (colours) => colours[number % colours.length];
  /** Back to front: colour, centre and radii, in hundredths of the side. */
  const ovals = [
    [pick(HAIRS), 50, number % 2 ? 48 : 38, 25, number % 2 ? 33 : 23],
    [pick(SHIRTS), 50, 104, 40, 30],
    [pick(SKINS), 50, 70, 8, 11],
    [pick(SKINS), 50, 46, 20, 23],
    [0x9b4a44, 50, 57, 7, 4],
    [pick(SKINS), 50, 55, 8, 3.5],
    [pick(HAIRS), 46, 27, 18, 8],
    [0x241c20, 42, 45, 2, 2.4],
    [0x241c20, 58, 45, 2, 2.4],
  ];
  const image = new PNG({ width: SIDE, height: SIDE });
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    const [x, y] = [pixel % SIDE, Math.floor(pixel / SIDE)].map((point) => (point * 100) / SIDE);
    const top = ovals.findLast(([, cx, cy, rx, ry]) => ((x - cx) / rx) ** 2 + ((y - cy) / ry) ** 2 <= 1);
    image.data.writeUInt32BE((top?.[0] ?? pick(GROUNDS)) * 256 + 255, pixel * 4);
  }
  return new Uint8Array(PNG.sync.write(image));
}
