const { readFile } = require('node:fs/promises');
const { extractText } = require('unpdf');

/** Runs `share` and reads the PDF that the browser's stand-in for the share sheet downloads. */
async function readSharedPdf(page, share) {
  const downloadEvent = page.waitForEvent('download', { timeout: 90_000 });
  await share();
  const download = await downloadEvent;
  const bytes = await readFile(await download.path());
  const { text: pageTexts } = await extractText(new Uint8Array(bytes));
  return { bytes, fileName: download.suggestedFilename(), pageTexts };
}

module.exports = { readSharedPdf };
