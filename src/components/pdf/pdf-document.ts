import { Html, html } from '@/components/pdf/html';
import { fontAssets } from '@/constants/font-assets';
import { fonts, lightPalette } from '@/constants/theme';
import { getServices } from '@/services/services';

const PRINT_FONTS = [fonts.regular, fonts.heavy, fonts.serif];

// iOS ignores the margins of @page, so each .sheet has its own padding. The generic families supply
// the scripts that the bundled fonts lack.
const BASE_STYLES = `
  @page { size: letter; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 12pt/1.5 ${fonts.regular}, sans-serif;
    font-variant-ligatures: none;
    color: ${lightPalette.pageText};
    overflow-wrap: anywhere;
  }
  h1, h2 { font-family: ${fonts.serif}, serif; font-weight: normal; line-height: 1.2; }
  h1 { font-size: 30pt; }
  h2 { font-size: 18pt; }
  h3, strong, .overline { font-family: ${fonts.heavy}, sans-serif; font-weight: normal; }
  .sheet { padding: 0.6in 0.75in 0; }
  .sheet + .sheet { break-before: page; }
  .overline { font-size: 10pt; color: ${lightPalette.accent}; }
  .muted { color: ${lightPalette.mutedText}; }
  .picture { overflow: hidden; border-radius: 0.2in; }

  .book-page { text-align: center; }
  .book-page .picture { width: 88%; margin: 0 auto 0.3in; }
  .book-page .story-text { text-align: start; width: 88%; min-height: 2.7in; margin: 0 auto 0.1in; }
  .book-cover .picture { width: 100%; margin: 0.3in 0; }
  .book-cover h1 { margin-bottom: 0.1in; text-wrap: balance; }

  .story-row { display: flex; align-items: center; padding-top: 0.25in; break-inside: avoid; }
  .story-row .picture { flex: none; width: 2.5in; margin-right: 0.3in; }
`;

async function renderFontFace(family: (typeof PRINT_FONTS)[number]): Promise<string> {
  const dataUri = await getServices().documents.getAssetDataUri(fontAssets[family]);
  return `@font-face { font-family: ${family}; src: url(${dataUri}); }`;
}

interface DocumentOptions {
  title: string;
  /** One `<section class="sheet">` for each page. */
  body: Html;
  /** Additional CSS. It is not escaped, so it must contain no user text. */
  styles?: string;
}

/** Returns a self-contained HTML document for `Documents.printPdf`. */
export async function renderDocument({ title, body, styles = '' }: DocumentOptions) {
  const fontFaces = await Promise.all(PRINT_FONTS.map(renderFontFace));
  const styleElement = new Html(`<style>${fontFaces.join('')}${BASE_STYLES}${styles}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
