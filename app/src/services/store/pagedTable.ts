import type { RecordOf, Resource } from '@noticebook/domain';

/** In UTF-16 code units. One takes at most 3 bytes of UTF-8, so a page stays under 256 kB. */
const MAX_PAGE_LENGTH = 80_000;

type Row = RecordOf<Resource>;

export interface Page {
  rows: Map<string, Row>;
  /** Length of the page's JSON text. */
  length: number;
  /** The id under which these exact rows are stored. Undefined while the page has unsaved changes. */
  storedId: number | undefined;
}

function measureRow(row: Row): number {
  return JSON.stringify(row).length + ','.length;
}

/** One resource's rows, split into pages so that a change rewrites only its own page. */
export class PagedTable {
  private pages: Page[] = [];
  private readonly pageByRowId = new Map<string, Page>();

  get(id: string): Row | undefined {
    return this.pageByRowId.get(id)?.rows.get(id);
  }

  listPages(): readonly Page[] {
    return this.pages;
  }

  addStoredPage(storedId: number, rows: Row[], length: number): void {
    const page: Page = { rows: new Map(), length, storedId };
    for (const row of rows) {
      page.rows.set(row.id, row);
      this.pageByRowId.set(row.id, page);
    }
    this.pages.push(page);
  }

  /** Keeps the row in its current page if it fits there, and otherwise appends it. */
  put(row: Row): void {
    const currentPage = this.detachRow(row.id);
    const rowLength = measureRow(row);
    const hasRoom = (page: Page | undefined): boolean =>
      page !== undefined &&
      (page.rows.size === 0 || page.length + rowLength <= MAX_PAGE_LENGTH);
    const page =
      [currentPage, this.pages.at(-1)].find(hasRoom) ?? this.appendPage();
    page.rows.set(row.id, row);
    page.length += rowLength;
    page.storedId = undefined;
    this.pageByRowId.set(row.id, page);
  }

  remove(id: string): void {
    const page = this.detachRow(id);
    if (page?.rows.size === 0)
      this.pages = this.pages.filter(other => other !== page);
  }

  private appendPage(): Page {
    const page: Page = {
      rows: new Map(),
      length: '[]'.length,
      storedId: undefined,
    };
    this.pages.push(page);
    return page;
  }

  private detachRow(id: string): Page | undefined {
    const page = this.pageByRowId.get(id);
    const row = page?.rows.get(id);
    if (!page || !row) return undefined;
    page.rows.delete(id);
    page.length -= measureRow(row);
    page.storedId = undefined;
    this.pageByRowId.delete(id);
    return page;
  }
}
