export async function fillLeaveForm(page, {typeName = 'Annual', from, to}) {
  await page.getByRole('button', {name: 'Apply for leave'}).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByText(typeName, {exact: true}).click();
  await dialog.getByLabel('From').fill(from);
  await dialog.getByLabel('To', {exact: true}).fill(to);
  await dialog.getByLabel('Reason').fill('Family wedding');
}
