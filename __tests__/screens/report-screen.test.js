import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportScreen } from '@/screens/report-screen';
import { setEntitlement } from '@/store/account-store';
import { useConnectivityStore } from '@/store/connectivity-store';

import {
  amir,
  buildReport,
  buildSession,
  FREE_COUNSELOR,
  PRO_COUNSELOR,
  zoe,
} from '../support/counselor-fixtures';
import { buildErrorReply } from '../support/fake-api';
import { buildEntitlement } from '../support/fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const REPORT_ROUTE = 'POST /stories/story-1/report';
const PLAN_REQUIRED = buildErrorReply(403, 'plan_required');
const paywallRoute = { name: 'Paywall', params: { reason: 'reports' } };

async function renderReport({
  account = PRO_COUNSELOR,
  reply = buildReport(),
  story = buildSession(),
  isOnline = true,
} = {}) {
  const { api, services } = await setUpSignedIn({
    ...account,
    children: [amir, zoe],
    stories: [story],
    routes: { [REPORT_ROUTE]: reply },
  });
  useConnectivityStore.setState({ isOnline });
  const { getRoute } = await renderScreen(ReportScreen, { storyId: story.id });
  return { api, getRoute, documents: services.documents, files: services.files };
}

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => fireEvent.press(await findButton(name));

async function shareReport(documents) {
  await pressButton('Share');
  await waitFor(() => expect(documents.shareFile).toHaveBeenCalled());
  const [html, path] = documents.printPdf.mock.calls[0];
  return { html, path };
}

const expectedTexts = [
  'For Amir’s family',
  'Calming big worries',
  'Belly breathing',
  'Rest one hand on your belly.',
  buildReport().summary,
  ...buildReport().questions,
  buildReport().homeTip,
  ...buildSession().pages,
];

it('previews the name, theme, skill, steps, summary, questions, tip and story', async () => {
  await renderReport();
  await findButton('Share');
  expect(expectedTexts.filter((text) => !screen.queryByText(text))).toEqual([]);
});

it('warns of another student’s name in the text', async () => {
  await renderReport({ reply: buildReport({ summary: 'Amir argued with Zoë.' }) });
  expect(await screen.findByText(/“Zoë” may identify a student/)).toBeOnTheScreen();
});

it('offers Retry when the report fails to load', async () => {
  const { api } = await renderReport({ reply: buildErrorReply(503, 'unavailable') });
  await findButton('Retry');
  api.routes[REPORT_ROUTE] = buildReport();
  await pressButton('Retry');
  expect(await findButton('Share')).toBeOnTheScreen();
});

describe('Share', () => {
  it('prints the text of the preview', async () => {
    const { documents } = await renderReport();
    const { html } = await shareReport(documents);
    expect(expectedTexts.filter((text) => !html.includes(text))).toEqual([]);
  });

  it.each([
    ['the surname', 'Haddad'],
    ['the student label', 'RM-2B'],
    ['another student', 'Zoë'],
    ['the story’s setting', 'Custody hearing'],
  ])('keeps %s out of the PDF and its path', async (_, privateText) => {
    const story = buildSession({ setting: 'Custody hearing' });
    const { documents } = await renderReport({ story });
    const { html, path } = await shareReport(documents);
    expect(html + path).not.toContain(privateText);
  });

  it('names the file by first name and session date, not by title or theme', async () => {
    const { documents } = await renderReport({ story: buildSession({ title: 'Haddad RM-2B' }) });
    const { path } = await shareReport(documents);
    expect(path).toMatch(/^stories\/story-1\/.*Parent Report for Amir 2027-01-04\.pdf$/);
  });

  it('prints markup in the counselor’s text as text', async () => {
    const { documents } = await renderReport({ reply: buildReport({ homeTip: '<script>x' }) });
    const { html } = await shareReport(documents);
    expect(html).not.toContain('<script>');
  });

  it('uploads the PDF while the share sheet is still open', async () => {
    const { documents, files } = await renderReport();
    documents.shareFile.mockReturnValue(new Promise(() => undefined));
    const { path } = await shareReport(documents);
    await waitFor(() =>
      expect(files.uploadFile).toHaveBeenCalledWith(path, {
        url: 'http://api.test/reports/report-1/pdf',
        headers: { Authorization: 'Bearer token-1', 'Content-Type': 'application/pdf' },
      }),
    );
  });

  it('shows a failed upload inline and stays enabled', async () => {
    const { documents, files } = await renderReport();
    files.uploadFile.mockRejectedValue(new Error('HTTP status 503'));
    await shareReport(documents);
    await screen.findByText(/its copy wasn’t saved/);
    expect(await findButton('Share')).toBeEnabled();
  });

  it('shows a failure to print', async () => {
    const { documents } = await renderReport();
    documents.printPdf.mockRejectedValue(new Error('Disk full'));
    await pressButton('Share');
    expect(await screen.findByText(/We couldn’t share the PDF/)).toBeOnTheScreen();
  });
});

describe('Regenerate', () => {
  it('replaces the text', async () => {
    const reply = ({ body }) => buildReport(body.regenerate && { summary: 'A second summary.' });
    await renderReport({ reply });
    await pressButton('Regenerate');
    expect(await screen.findByText('A second summary.')).toBeOnTheScreen();
  });

  it('keeps edits when the counselor declines to replace them', async () => {
    const { api } = await renderReport({ reply: buildReport({ isEdited: true }) });
    await pressButton('Regenerate');
    await pressButton('Keep my edits');
    await waitFor(() => expect(screen.queryByText('Replace your edits?')).toBeNull());
    expect(api.requests.filter(({ body }) => body.regenerate)).toEqual([]);
  });

  it('keeps the text when it fails', async () => {
    const { api } = await renderReport();
    await findButton('Share');
    api.routes[REPORT_ROUTE] = buildErrorReply(503, 'unavailable', 'The writer is busy.');
    await pressButton('Regenerate');
    await screen.findByText('The writer is busy.');
    expect(screen.getByText(buildReport().summary)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it.each(['Share', 'Edit', 'Regenerate'])('disables %s', async (name) => {
    await renderReport();
    await findButton(name);
    act(() => useConnectivityStore.setState({ isOnline: false }));
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('loads the report once the connection returns', async () => {
    await renderReport({ isOnline: false });
    await screen.findByText('Reports need a connection');
    act(() => useConnectivityStore.setState({ isOnline: true }));
    expect(await findButton('Share')).toBeEnabled();
  });
});

describe('without Counselor Pro', () => {
  it('leads from the locked state to the Paywall', async () => {
    const { getRoute } = await renderReport({ account: FREE_COUNSELOR, reply: PLAN_REQUIRED });
    await pressButton('See Counselor Pro');
    expect(getRoute()).toMatchObject(paywallRoute);
  });

  it('loads the report after an upgrade', async () => {
    const { api } = await renderReport({ account: FREE_COUNSELOR, reply: PLAN_REQUIRED });
    await findButton('See Counselor Pro');
    api.routes[REPORT_ROUTE] = buildReport();
    await act(async () => setEntitlement(buildEntitlement(PRO_COUNSELOR.entitlement)));
    expect(await findButton('Share')).toBeEnabled();
  });

  it('keeps an existing report readable', async () => {
    await renderReport({ account: FREE_COUNSELOR });
    expect(await screen.findByText(buildReport().summary)).toBeOnTheScreen();
  });

  it.each(['Edit', 'Regenerate'])('leads from %s to the Paywall', async (label) => {
    const { getRoute } = await renderReport({ account: FREE_COUNSELOR });
    await pressButton(`${label}, needs Counselor Pro`);
    expect(getRoute()).toMatchObject(paywallRoute);
  });
});
