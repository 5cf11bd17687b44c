import {drawDocument} from '../../../test/idDocuments/drawDocument.js';

export const ID_NUMBER = 'L898902C3';

export function drawPassport() {
  return drawDocument({
    title: 'PASSPORT',
    fields: [
      'Surname: OKAFOR',
      'Given names: DANIEL',
      `Number: ${ID_NUMBER}`,
      'Expiry: 30 JUN 2035',
    ],
  });
}

export async function chooseScanFile(page, sideLabel, buffer) {
  const fileInput = page.getByRole('group', {name: sideLabel}).locator('input[type=file]');
  await fileInput.setInputFiles({name: 'scan.jpg', mimeType: 'image/jpeg', buffer});
}
