import { fixedColors, fonts, lightPalette } from '@/constants/theme';

const REPORT_STYLES = `
  .report { font-size: 11pt; line-height: 1.42; }
  .masthead {
    display: flex;
    justify-content: space-between;
    padding-bottom: 0.08in;
    border-bottom: 2pt solid ${fixedColors.primaryButton[1]};
  }
  .masthead p { font-size: 10pt; }
  .report-cover { display: flex; align-items: center; padding: 0.22in 0; }
  .report-cover .picture { flex: none; width: 2.1in; margin-right: 0.3in; }
  .report-cover h1 { font-size: 25pt; margin-bottom: 0.1in; }
  .report h2 { font-size: 15pt; margin-bottom: 0.06in; }
  .report-title { display: flex; align-items: center; margin-bottom: 0.06in; }
  .report-title img { width: 0.32in; height: 0.32in; margin-right: 0.1in; }
  .report-title h2 { margin: 0; }
  .panel { margin-top: 0.16in; padding: 0.16in 0.2in; border-radius: 0.18in; break-inside: avoid; }
  .skill { display: flex; background: ${lightPalette.selectedFill}; }
  .skill > div { flex: 2; margin-right: 0.25in; }
  .skill > ol { flex: 3; align-self: center; }
  .questions { border: 1pt solid ${lightPalette.cardBorder}; }
  .home-tip { background: ${lightPalette.page}; border: 1pt solid ${fixedColors.primaryButton[0]}; }
  .report ol { padding-left: 0.24in; }
  .report li + li { margin-top: 0.03in; }
  .report li::marker { color: ${lightPalette.accent}; }
  .report-footer { margin-top: 0.16in; font-size: 9.5pt; text-align: center; }
  .sheet:last-child::after {
    content: 'The end';
    display: block;
    padding-top: 0.25in;
    font: 16pt ${fonts.serif}, serif;
    text-align: center;
    color: ${lightPalette.accent};
  }
`;

/** Story pages of up to this length fit beside their picture in type that a young child can read. */
const MAX_LARGE_TYPE_PAGE_LENGTH = 260;

export function getReportStyles(storyPages: string[]): string {
  const hasShortPages = storyPages.every((page) => page.length <= MAX_LARGE_TYPE_PAGE_LENGTH);
  return `${REPORT_STYLES} .story-row { font-size: ${hasShortPages ? 15 : 12}pt; }`;
}
