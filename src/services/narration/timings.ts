import type { Narration, SentenceTiming } from '@/services/api/types';

// A page appears just before its first word, and a seek that lands slightly early stays on its page.
const SENTENCE_LEAD_MS = 200;

export interface TextRange {
  start: number;
  end: number;
}

/** The index of the sentence that is spoken at `positionMs`. A pause belongs to the sentence before it. */
export function findSentenceIndex(timings: SentenceTiming[], positionMs: number): number {
  return Math.max(
    timings.findLastIndex(({ startMs }) => startMs - SENTENCE_LEAD_MS <= positionMs),
    0,
  );
}

export function getPageNumberAt(timings: SentenceTiming[], positionMs: number): number {
  return (timings[findSentenceIndex(timings, positionMs)]?.pageIndex ?? -1) + 1;
}

/** The end of the audio for a `pageNumber` after the last narrated page. */
export function getPageStartMs({ timings, durationMs }: Narration, pageNumber: number): number {
  return timings.find(({ pageIndex }) => pageIndex + 1 >= pageNumber)?.startMs ?? durationMs;
}

export function isBetweenSentences(timings: SentenceTiming[], positionMs: number): boolean {
  return !timings.some(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs);
}

/**
 * Converts a position in `source` to the same point of the same sentence in `target`.
 * A sentence that `target` lacks, such as the title after a rename, gives the start of its page.
 */
export function convertPosition(positionMs: number, source: Narration, target: Narration): number {
  if (source === target) return positionMs;
  const sentence = source.timings[findSentenceIndex(source.timings, positionMs)];
  if (!sentence) return positionMs;
  const isOnSamePage = ({ pageIndex }: SentenceTiming) => pageIndex === sentence.pageIndex;
  const indexOnPage = source.timings.filter(isOnSamePage).indexOf(sentence);
  const targetSentence = target.timings.filter(isOnSamePage)[indexOnPage];
  if (!targetSentence) return getPageStartMs(target, sentence.pageIndex + 1);
  return targetSentence.startMs + positionMs - sentence.startMs;
}

/** Locates a sentence in `pageText`. It searches in order, because a refrain can repeat on a page. */
export function findSentenceRange(
  pageText: string,
  timings: SentenceTiming[],
  sentenceIndex: number,
): TextRange | null {
  const pageIndex = timings[sentenceIndex]?.pageIndex;
  let range: TextRange | null = null;
  let searchStart = 0;
  for (const timing of timings.slice(0, sentenceIndex + 1)) {
    if (timing.pageIndex !== pageIndex) continue;
    const start = pageText.indexOf(timing.text, searchStart);
    range = start === -1 ? null : { start, end: start + timing.text.length };
    searchStart = range?.end ?? searchStart;
  }
  return range;
}

/** "1:04". */
export function formatPlaybackTime(timeMs: number): string {
  const secondCount = Math.floor(timeMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
