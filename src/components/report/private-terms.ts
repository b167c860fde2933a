import type { ReportContent } from '@/components/report/report-content';
import type { Child } from '@/services/api/types';

const WORD_SEPARATOR = /[\s.,;:!?()“”"‘’']+/;

/** Pads each word with spaces, so that `includes` matches whole words only. */
function padWords(text: string): string {
  return ` ${text.split(WORD_SEPARATOR).filter(Boolean).join(' ')} `;
}

/**
 * Finds the surnames, student labels and other students' names in the text that a counselor can type.
 * It matches case, because many names, such as Hope and Will, are also common words.
 */
export function findPrivateTerms(content: ReportContent, students: Child[]): string[] {
  const { firstName, story, summary, questions, homeTip } = content;
  const text = padWords([story.title, summary, ...questions, homeTip].join(' '));
  const heroWords = firstName.split(' ');
  const terms = students.flatMap(({ name, studentRef }) => [
    // A lowercase particle such as "de" or a one-letter initial would match ordinary prose.
    ...name
      .split(' ')
      .filter((word) => word !== word.toLowerCase() && padWords(word).trim().length > 1),
    ...(studentRef ? [studentRef] : []),
  ]);
  return [...new Set(terms)].filter(
    (term) => !heroWords.includes(term) && text.includes(padWords(term)),
  );
}
