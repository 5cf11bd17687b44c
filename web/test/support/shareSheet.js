/** Returns an array that receives each shared text. Call it before the page is opened. */
export async function installShareSheet(page) {
  const sharedTexts = [];
  await page.exposeFunction('recordSharedText', text => sharedTexts.push(text));
  await page.addInitScript(() => {
    navigator.share = ({text}) => window.recordSharedText(text);
  });
  return sharedTexts;
}
