import { PNG } from 'pngjs';
import { expect, test } from '../support/browserTest';
import { choosePhoto, edit, meet, storedPhotos } from '../support/errands';

for (const [side, storedSide] of [
  [40, 40],
  [2048, 1024],
]) {
  test(`a transparent PNG of ${side} px gets a white background`, async ({ app, page }) => {
    const png = new PNG({ width: side, height: side });
    png.data.fill(Buffer.from([0, 0, 255, 255]), png.data.length / 2);
    await app.open();
    await meet(app, 'Ana');
    await edit(app, () => choosePhoto(app, PNG.sync.write(png)));
    const stored = await page.evaluate(
      async ([name]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
        const image = await createImageBitmap(await (await folder.getFileHandle(name)).getFile());
        const { width, height } = image;
        const canvas = new OffscreenCanvas(width, height).getContext('2d');
        canvas.drawImage(image, 0, 0);
        const isLit = (y) =>
          [...canvas.getImageData(0, y, 1, 1).data.slice(0, 3)].map((level) => level > 240);
        return { width, height, top: isLit(0), bottom: isLit(height - 1) };
      },
      await storedPhotos(page),
    );
    expect(stored).toEqual({
      width: storedSide,
      height: storedSide,
      top: [true, true, true],
      bottom: [false, false, true],
    });
  });
}
