import {
  markup,
  reportWords,
  type DailyTally,
  type Evidence,
  type Markup,
  type ReportContext,
  type ReportLanguage,
} from '@noticebook/domain';
import { getMediaEntryName } from './entries';
import { archiveWords } from './words';

export interface ArchiveLocale {
  language: ReportLanguage;
  /** Selects the formats of dates and numbers, such as `MX`. */
  region?: string;
  /** An IANA name, such as `Europe/Madrid`. */
  timeZone: string;
}

function renderPlayer(
  { kind }: Evidence,
  path: string,
  language: ReportLanguage,
): Markup {
  if (kind === 'audio')
    return markup`<audio controls preload="none" src="${path}"></audio>`;
  if (kind === 'video')
    return markup`<video class="picture" controls preload="none" src="${path}"></video>`;
  return markup`<img class="picture" loading="lazy" alt="${reportWords[language].kinds.photo}" src="${path}">`;
}

function renderMedia(
  evidence: Evidence,
  language: ReportLanguage,
  rootPath: string,
): Markup {
  const words = archiveWords[language];
  if (!evidence.remotePath)
    return markup`<p class="secondary">${words.notUploaded}</p>`;
  const path = `${rootPath}/${getMediaEntryName(evidence, evidence.remotePath)}`;
  return markup`${renderPlayer(evidence, path, language)}<p><a href="${path}">${words.openFile}</a></p>`;
}

function renderTrialTable(
  tallies: DailyTally[],
  { language, formatDate }: ReportContext,
): Markup {
  const words = archiveWords[language];
  const headings = [words.date, words.trialsMet, words.promptLevel].map(
    heading => markup`<th scope="col" class="label">${heading}</th>`,
  );
  const rows = tallies.map(
    ({ day, metCount, trialCount, promptLevel }) => markup`
      <tr>
        <td>${formatDate(day)}</td>
        <td>${metCount} / ${trialCount}</td>
        <td>${promptLevel && reportWords[language].promptLevels[promptLevel]}</td>
      </tr>`,
  );
  return markup`<table><tr>${headings}</tr>${rows}</table>`;
}

/** `rootPath` leads from the page's directory to the archive's root. */
export function createPageContext(
  { language, region, timeZone }: ArchiveLocale,
  rootPath: '.' | '..',
): ReportContext {
  const locale = new Intl.Locale(language, { region });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeZone,
  });
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
  });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const context: ReportContext = {
    language,
    createdAt: new Date().toISOString(),
    formatDate: instant => dateFormat.format(new Date(instant)),
    formatNumber: value => numberFormat.format(value),
    formatPercent: ratio => percentFormat.format(ratio),
    renderTrials: tallies => renderTrialTable(tallies, context),
    renderMedia: evidence => renderMedia(evidence, language, rootPath),
  };
  return context;
}
