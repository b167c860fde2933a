import { findPrivateTerms } from '@/components/report/private-terms';
import { buildReportContent } from '@/components/report/report-content';

import { amir, buildReport, buildSession, zoe } from '../../support/counselor-fixtures';
import { buildChild } from '../../support/fixtures';

const students = [amir, zoe, buildChild({ name: 'Hope A. de Vries' })];

it.each([
  ['Amir did well.', []],
  ['Amir Haddad did well.', ['Haddad']],
  ['He sat at Zoë’s table.', ['Zoë']],
  ['Seen in RM-2B.', ['RM-2B']],
  ['We hope it helps.', []],
  ['Hopefully it helps.', []],
  ['A worry can de escalate.', []],
])('finds in the summary "%s" the terms %j', (summary, expectedTerms) => {
  const content = buildReportContent(buildSession(), buildReport({ summary }));
  expect(findPrivateTerms(content, students)).toEqual(expectedTerms);
});

it('checks a renamed title', () => {
  const content = buildReportContent(buildSession({ title: 'Amir and Zoë' }), buildReport());
  expect(findPrivateTerms(content, students)).toEqual(['Zoë']);
});
