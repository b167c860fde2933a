import { normalizeText } from '@/utils/text';

// At up to four bytes each, this stays below the 255-byte limit of a file name.
const MAX_CODE_POINT_COUNT = 60;
const DEFAULT_NAME = 'Fablelamp story';

/** Keeps the letters of any script, and drops everything that a path or a URI would interpret. */
export function createPdfFileName(title: string): string {
  const words = normalizeText(title.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}-]/gu, ' '));
  const name = [...words].slice(0, MAX_CODE_POINT_COUNT).join('').trim();
  return `${name || DEFAULT_NAME}.pdf`;
}
