import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import type { Evidence } from '../models/evidence';
import { isVisualKind } from '../rules/consent';
import { renderInlineList, renderText } from './document';
import { markup, type Markup } from './markup';
import { renderRatingTable } from './ratingTable';
import type { ReportContext } from './reportContext';
import type { ReportEvidence } from './studentReport';
import { reportWords } from './words';

export function hasPicture({ kind }: Evidence): boolean {
  return isVisualKind(kind);
}

function renderEvidenceCard(
  { evidence, captions, subjects, rating }: ReportEvidence,
  context: ReportContext,
): Markup {
  const kindName = reportWords[context.language].kinds[evidence.kind];
  return markup`
    <article class="card">
      ${evidence.kind !== 'text' && context.renderMedia(evidence)}
      <p class="label">${kindName} · ${context.formatDate(evidence.capturedAt)}</p>
      ${subjects.length > 0 && markup`<p><strong>${renderInlineList(subjects)}</strong></p>`}
      ${[evidence.text, ...captions].map(renderText)}
      ${rating && renderRatingTable(rating.matrix, rating.ratings, context)}
    </article>`;
}

/** Pictures in rows of two, followed by notes and recordings at full width. */
export function renderEvidenceItems(
  items: ReportEvidence[],
  context: ReportContext,
): Markup[] {
  const renderCard = (item: ReportEvidence): Markup =>
    renderEvidenceCard(item, context);
  const [pictureItems, otherItems] = partition(items, item =>
    hasPicture(item.evidence),
  );
  return [
    ...chunk(pictureItems, 2).map(
      pair => markup`<div class="pair">${pair.map(renderCard)}</div>`,
    ),
    ...otherItems.map(renderCard),
  ];
}
