import sharp from 'sharp';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {drawDocument} from '../../../test/idDocuments/drawDocument.js';
import {createScanReader} from './createScanReader.js';

function openScanReader(options) {
  const scanReader = createScanReader(options);
  onTestFinished(scanReader.close);
  return scanReader;
}

describe('createScanReader', () => {
  test('starts no worker before the first scan', () => {
    expect(openScanReader().getWorkerCount()).toBe(0);
  });

  test('reads again after its idle worker has exited', async () => {
    const scanReader = openScanReader({idleTimeoutMs: 1});
    const image = await drawDocument({title: 'DRIVING LICENCE'});
    await scanReader.readPages([image]);
    await vi.waitUntil(() => scanReader.getWorkerCount() === 0, {timeout: 60_000});

    const [page] = await scanReader.readPages([image]);

    expect(page.printedLines[0].text).toContain('LICENCE');
  });

  test('reads a scan rotated by any right angle exactly as the upright scan', async () => {
    const image = await drawDocument({title: 'DRIVING LICENCE'});
    const images = await Promise.all(
      [0, 90, 180, 270].map(degrees => sharp(image).rotate(degrees).png().toBuffer()),
    );

    const [uprightPage, ...rotatedPages] = await openScanReader().readPages(images);

    expect(rotatedPages).toEqual([uprightPage, uprightPage, uprightPage]);
  });

  test('throws SERVER_BUSY when maxPendingCount checks are pending', async () => {
    const scanReader = openScanReader({maxPendingCount: 1});
    const pendingCheck = scanReader.readPages([]);

    await expect(scanReader.readPages([])).rejects.toMatchObject({code: 'SERVER_BUSY'});
    await pendingCheck;
  });
});
