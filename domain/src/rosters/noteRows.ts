import { countFilledCells, foldWords } from './cells';
import type { ColumnMapping } from './rosterTable';

/** Phrases of titles and footers, which no name contains. */
const NOTE_PHRASE = new RegExp(
  [
    '^(?:printed|generated|exported|confidential|impreso|generado|imprime|edite le|gedruckt|erstellt|end of)\\b',
    '^(?:page|pagina|seite) \\d',
    '^\\d+ (?:students|pupils|records|rows|alumn[oa]s|estudiantes|eleves|schuler)',
    '^(?:points possibles?|puntos posibles|mogliche punkte|class average)',
    '\\b(?:class list|student list|roster|klassenliste|lista de|listado|liste des?)\\b',
  ].join('|'),
);

/** Labels of summary rows. Beside another name, such a word is a last name. */
const SUMMARY_LABEL =
  /^(?:(?:grand |sub)?totals?|gesamt|summe|anzahl|effectif)\b|^(?:date|due date|(?:max )?points|average|count|notes?|fecha|puntos|promedio|moyenne|datum|punkte|durchschnitt)$/;

/** A number among words, or two lower-case words too long to be particles such as "de la". */
const PROSE = /\s\d|^\d+\s|\s\p{Ll}{3,}\s\p{Ll}{4,}|^[#*(].*\s/u;

export function listNameIndexes({ columns }: ColumnMapping): number[] {
  const { fullName, firstName, lastName, secondLastName } = columns;
  return [fullName, firstName, lastName, secondLastName].filter(
    index => index !== undefined,
  );
}

/** Whether the row is a title, a footer, or a gradebook's row of dates, points or averages. */
export function isNoteRow(cells: string[], mapping: ColumnMapping): boolean {
  const label = cells.find(Boolean);
  if (!label || label.endsWith(':')) return true;

  const names = listNameIndexes(mapping)
    .map(index => foldWords(cells[index] ?? ''))
    .filter(words => /^\p{L}/u.test(words));
  if (names.some(words => NOTE_PHRASE.test(words))) return true;
  if (names.length > 1) return false;
  const [words = foldWords(label)] = names;
  if (NOTE_PHRASE.test(words) || SUMMARY_LABEL.test(words)) return true;
  if (countFilledCells(cells) > 1) return false;
  return label.includes(': ') || (cells.length > 1 && PROSE.test(label));
}
