import { normalizeCell } from './cells';
import { ROSTER_LIMITS, RosterError } from './rosterError';
import type { TableRow } from './rosterTable';

/** Later columns are ignored. Only gradebooks are this wide, and they name the student first. */
const MAX_COLUMN_COUNT = 300;

/** Numbers and normalises the rows that have content, up to `limit` of them. */
export function listFilledRows(grid: string[][], limit = Infinity): TableRow[] {
  const rows = grid
    .map((cells, index) => ({
      row: index + 1,
      cells: cells.slice(0, MAX_COLUMN_COUNT),
    }))
    .filter(({ cells }) =>
      cells.some(cell => /[\p{L}\p{N}?\uFFFD]/u.test(cell)),
    )
    .slice(0, limit);
  if (rows.length > ROSTER_LIMITS.filledRowCount)
    throw new RosterError('tooManyRows');
  return rows.map(({ row, cells }) => ({
    row,
    cells: cells.map(normalizeCell),
  }));
}
