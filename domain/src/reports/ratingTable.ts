import sortBy from 'lodash/sortBy.js';
import type {
  Criterion,
  Level,
  QualityMatrix,
  Ratings,
} from '../models/matrix';
import { findRatedLevel } from '../rules/ratings';
import { markup, type Markup } from './markup';
import type { ReportContext } from './reportContext';
import { reportWords } from './words';

function renderLevel(
  matrix: QualityMatrix,
  criterion: Criterion,
  level: Level,
): Markup {
  const steps = sortBy(matrix.levels, 'points').map(
    ({ points }) =>
      markup`<span class="${points <= level.points && 'reached'}"></span>`,
  );
  return markup`
    <span class="steps">${steps}</span><strong><bdi>${level.label}</bdi></strong>
    <bdi class="descriptor">${criterion.descriptors?.[level.id]}</bdi>`;
}

/** Each criterion with the chosen level and its descriptor. */
export function renderRatingTable(
  matrix: QualityMatrix,
  ratings: Ratings,
  { language }: ReportContext,
): Markup {
  const rows = matrix.criteria.map(criterion => {
    const level = findRatedLevel(matrix, ratings, criterion.id);
    return markup`
      <tr>
        <th scope="row"><bdi>${criterion.label}</bdi></th>
        <td>${level ? renderLevel(matrix, criterion, level) : reportWords[language].notRated}</td>
      </tr>`;
  });
  return markup`<table class="rating">${rows}</table>`;
}
