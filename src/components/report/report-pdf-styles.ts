import { fixedColors, lightPalette } from '@/constants/theme';

export const REPORT_STYLES = `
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
`;
