import { format } from 'date-fns';

import { html, type Html } from '@/components/pdf/html';
import { renderDocument } from '@/components/pdf/pdf-document';
import { createPdfFileName } from '@/components/pdf/pdf-file-name';
import { renderCompactPages, renderPicture } from '@/components/pdf/story-pages';
import type { ReportContent } from '@/components/report/report-content';
import { getReportStyles } from '@/components/report/report-pdf-styles';
import { pictogramImages, type PictogramName } from '@/constants/pictogram-images';
import { skillCategories, type Skill } from '@/data/sel-catalog';
import { getServices } from '@/services/services';
import { getStoryDirectory } from '@/services/story-files';
import { getCoverScene } from '@/utils/stories';

/** With more text than this in summary, questions and tip, the questions and tip get their own sheet. */
const MAX_SINGLE_SHEET_LENGTH = 1000;

async function renderTitle(pictogram: PictogramName, title: string): Promise<Html> {
  const dataUri = await getServices().documents.getAssetDataUri(pictogramImages[pictogram]);
  return html`<div class="report-title">
    <img alt="" src="${dataUri}" />
    <h2>${title}</h2>
  </div>`;
}

function renderList(items: string[]): Html {
  return html`<ol>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ol>`;
}

async function renderSkill(skill: Skill): Promise<Html> {
  return html`<div class="panel skill">
    <div>
      <p class="overline">Coping skill</p>
      ${await renderTitle(skillCategories[skill.category].pictogram, skill.title)}
      <p>${skill.childExplanation}</p>
    </div>
    ${renderList(skill.steps)}
  </div>`;
}

async function renderSession(content: ReportContent): Promise<Html> {
  const { firstName, theme, skill, summary, story } = content;
  return html`<div class="report-cover">
      ${await renderPicture(story, getCoverScene(story))}
      <div>
        <h1>For ${firstName}’s family</h1>
        ${
          theme &&
          html`<p class="overline">Theme</p>
            <h2>${theme.title}</h2>
            <p class="muted">${theme.description}</p>`
        }
      </div>
    </div>
    <p>${summary}</p>
    ${skill && (await renderSkill(skill))}`;
}

async function renderHomePractice({ questions, homeTip }: ReportContent): Promise<Html> {
  return html`<div class="panel questions">
      ${await renderTitle('speech-balloon', 'Talk about it together')} ${renderList(questions)}
    </div>
    <div class="panel home-tip">
      ${await renderTitle('house', 'Try this at home')}
      <p>${homeTip}</p>
    </div>
    <p class="report-footer muted">The story follows, to read together. Made with Fablelamp.</p>`;
}

async function renderReport(content: ReportContent, title: string): Promise<string> {
  const { sessionDate, summary, questions, homeTip, story } = content;
  const [session, homePractice, storySheets] = await Promise.all([
    renderSession(content),
    renderHomePractice(content),
    renderCompactPages(story),
  ]);
  const fitsOneSheet = [summary, ...questions, homeTip].join('').length <= MAX_SINGLE_SHEET_LENGTH;
  const sheetBodies = fitsOneSheet ? [html`${session}${homePractice}`] : [session, homePractice];
  const reportSheets = sheetBodies.map(
    (sheetBody) =>
      html`<section class="sheet report">
        <div class="masthead">
          <p class="overline">Parent Report</p>
          <p class="muted">Session of ${format(sessionDate, 'MMMM d, yyyy')}</p>
        </div>
        ${sheetBody}
      </section>`,
  );
  return renderDocument({
    title,
    body: html`${reportSheets}${storySheets}`,
    styles: getReportStyles(story.pages),
  });
}

/** Resolves to the PDF's path. Its name omits the theme and the title, since inboxes display it. */
export async function printReport(storyId: string, content: ReportContent): Promise<string> {
  const { documents, files } = getServices();
  const title = `Parent Report for ${content.firstName} ${format(content.sessionDate, 'yyyy-MM-dd')}`;
  const outputDirectory = `${getStoryDirectory(storyId)}/report`;
  const path = `${outputDirectory}/${createPdfFileName(title)}`;
  // A changed session date would otherwise leave the earlier PDF behind.
  await files.removeDirectory(outputDirectory);
  await documents.printPdf(await renderReport(content, title), path);
  return path;
}
