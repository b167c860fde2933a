import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportEditorScreen } from '@/screens/report-editor-screen';

import { buildReport, PRO_COUNSELOR } from '../support/counselor-fixtures';
import { buildErrorReply } from '../support/fake-api';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const report = buildReport();

async function renderEditor(reply = report) {
  const routes = { 'PATCH /reports/report-1': reply };
  const { api } = await setUpSignedIn({ ...PRO_COUNSELOR, routes });
  return { api, ...(await renderScreen(ReportEditorScreen, { report })) };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

it('saves an edited question and leaves', async () => {
  const { api, getRoute } = await renderEditor();
  typeText('Question 2', '  What helps? ');
  pressButton('Save');
  await waitFor(() => expect(getRoute().name).toBe('Tabs'));
  expect(api.requests[0].body.questions[1]).toBe('What helps?');
});

it('sends nothing without a change, which keeps the stored PDF', async () => {
  const { api, getRoute } = await renderEditor();
  pressButton('Save');
  await waitFor(() => expect(getRoute().name).toBe('Tabs'));
  expect(api.requests).toEqual([]);
});

it.each([
  ['Question 3', ' ', 'Write a question.'],
  ['Question 1', 'a'.repeat(301), 'Use 300 characters or fewer.'],
  ['Summary', 'a'.repeat(1001), 'Use 1000 characters or fewer.'],
])('rejects an invalid %s', async (label, text, expectedMessage) => {
  await renderEditor();
  typeText(label, text);
  pressButton('Save');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the text when saving fails', async () => {
  await renderEditor(buildErrorReply(503, 'unavailable', 'Try again soon.'));
  typeText('Summary', 'My words.');
  pressButton('Save');
  await screen.findByText('Try again soon.');
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('My words.');
});

it('asks before Back drops an edit', async () => {
  await renderEditor();
  typeText('Summary', 'My words.');
  pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
