import type { ListPage } from "@fencerow/core/api/envelopes";
import type { KeyValueStorage } from "../../device/storage";
import { packRecords, unpackRecords, type StoredSheet } from "./sheetFormat";

/** A sheet takes no new record past this many characters, and none grows past twice as many. */
const SHEET_LENGTH = 128_000;

/** Few enough that the screen goes on answering while a long list is read. */
const SHEETS_PER_READ = 8;

/** Front sheets hold the few records of a long list that are wanted before the rest. */
type Section = "front" | "sheet";

interface Sheet<Item> {
  section: Section;
  number: number;
  records: Map<string, Item>;
  dropped: Set<string>;
  length: number;
}

const recordsOn = <Item>(sheets: readonly Sheet<Item>[]): Item[] =>
  sheets.flatMap((sheet) => [...sheet.records.values()]);

const parseSheet = <Item extends { id: string }>(
  text: string,
): Omit<Sheet<Item>, "section" | "number"> => {
  const { columns, dropped } = JSON.parse(text) as StoredSheet;
  const records = new Map<string, Item>();
  for (const record of unpackRecords(columns) as Item[]) {
    records.set(record.id, record);
  }
  return { records, dropped: new Set(dropped), length: text.length };
};

export interface Bookmark {
  cursor: string;
  /** Whether the list has ever been pulled to its end. */
  whole: boolean;
}

/**
 * One list in storage, as sheets of records, so that a change rewrites only its own sheet. The bookmark is
 * written last: if the app is killed before that, the same changes are pulled again.
 * Methods must not overlap.
 */
export class StoredList<Item extends { id: string }> {
  bookmark: Bookmark | null = null;
  private storedBookmark: string | null = null;
  private sheets: Sheet<Item>[] = [];
  private peeked: Sheet<Item>[] | null = null;
  private readonly unwritten = new Set<Sheet<Item>>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly goesInFront: (record: Item) => boolean,
  ) {}

  private get bookmarkKey(): string {
    return `${this.prefix}bookmark`;
  }

  private prefixOf(section: Section): string {
    return `${this.prefix}${section}/`;
  }

  records(): Item[] {
    return recordsOn(this.sheets);
  }

  droppedGroups(): string[] {
    return this.sheets.flatMap((sheet) => [...sheet.dropped]);
  }

  async read(allKeys: readonly string[]): Promise<void> {
    const [bookmark, front, rest] = await Promise.all([
      this.storage.get(this.bookmarkKey),
      this.peeked ?? this.readSection("front", allKeys),
      this.readSection("sheet", allKeys),
    ]);
    this.peeked = null;
    this.sheets = [...front, ...rest];
    this.bookmark = JSON.parse(bookmark ?? "null") as Bookmark | null;
    this.storedBookmark = bookmark;
  }

  /** `read` must come next. It gives these same objects, so the rows that show them stay as they are. */
  async peekAtFront(allKeys: readonly string[]): Promise<Item[]> {
    this.peeked = await this.readSection("front", allKeys);
    return recordsOn(this.peeked);
  }

  apply({ items, removed, cursor, more }: ListPage<Item>): void {
    for (const item of items) this.put(item);
    for (const id of removed) this.take(id);
    this.bookmark = { cursor, whole: !more || !!this.bookmark?.whole };
  }

  put(record: Item): void {
    const { length } = JSON.stringify(record);
    const home = this.take(record.id);
    const section = this.goesInFront(record) ? "front" : "sheet";
    const sheet =
      home?.section === section && home.length + length < 2 * SHEET_LENGTH
        ? home
        : this.openSheet(section);
    sheet.records.set(record.id, record);
    sheet.length += length;
    this.unwritten.add(sheet);
  }

  /** A sheet loses the records and notes their group in one write, so a gap is never left unmarked. */
  drop(groupToDrop: (record: Item) => string | null): void {
    for (const sheet of this.sheets) {
      for (const record of sheet.records.values()) {
        const group = groupToDrop(record);
        if (group === null) continue;
        sheet.records.delete(record.id);
        sheet.dropped.add(group);
        this.unwritten.add(sheet);
      }
    }
  }

  /** Call only once the records of the other groups are back and written. */
  unmarkAllBut(groups: ReadonlySet<string>): void {
    for (const sheet of this.sheets) {
      for (const group of sheet.dropped) {
        if (groups.has(group)) continue;
        sheet.dropped.delete(group);
        this.unwritten.add(sheet);
      }
    }
  }

  /** False when storage is too full for all of it. */
  async write(): Promise<boolean> {
    // Sheets that shrank may have made room for one that didn't fit, so go round while any gets written.
    while (this.unwritten.size > 0) {
      const sheets = [...this.unwritten];
      for (const sheet of sheets) await this.writeSheet(sheet);
      if (this.unwritten.size === sheets.length) return false;
    }
    const text = this.bookmark && JSON.stringify(this.bookmark);
    if (text === null || text === this.storedBookmark) return true;
    const fits = await this.tryToSet(this.bookmarkKey, text);
    if (fits) this.storedBookmark = text;
    return fits;
  }

  /** Empties the list in storage and in memory. */
  async erase(): Promise<void> {
    this.bookmark = this.storedBookmark = null;
    this.sheets = [];
    this.unwritten.clear();
    await this.storage.remove([this.bookmarkKey]);
    const keys = await this.storage.keys();
    await this.storage.remove(
      keys.filter((key) => key.startsWith(this.prefix)),
    );
  }

  /** From every sheet, because the app may have been killed while moving the record between two. */
  private take(id: string): Sheet<Item> | undefined {
    const homes = this.sheets.filter(({ records }) => records.has(id));
    for (const sheet of homes) {
      sheet.length -= JSON.stringify(sheet.records.get(id)).length;
      sheet.records.delete(id);
      this.unwritten.add(sheet);
    }
    return homes[0];
  }

  private async readSection(
    section: Section,
    allKeys: readonly string[],
  ): Promise<Sheet<Item>[]> {
    const prefix = this.prefixOf(section);
    const keys = allKeys.filter((key) => key.startsWith(prefix));
    const sheets: Sheet<Item>[] = [];
    while (keys.length > 0) {
      const batch = keys.splice(0, SHEETS_PER_READ);
      const texts = await this.storage.getMany(batch);
      batch.forEach((key, index) =>
        sheets.push({
          section,
          number: Number(key.slice(prefix.length)),
          ...parseSheet<Item>(texts[index] ?? ""),
        }),
      );
    }
    return sheets.sort((a, b) => a.number - b.number);
  }

  private openSheet(section: Section): Sheet<Item> {
    const last = this.sheets.findLast((sheet) => sheet.section === section);
    if (last && last.length < SHEET_LENGTH) return last;
    const sheet: Sheet<Item> = {
      section,
      number: (last?.number ?? 0) + 1,
      records: new Map(),
      dropped: new Set(),
      length: 0,
    };
    this.sheets.push(sheet);
    return sheet;
  }

  private async writeSheet(sheet: Sheet<Item>): Promise<void> {
    const text = JSON.stringify({
      columns: packRecords([...sheet.records.values()]),
      dropped: [...sheet.dropped],
    } satisfies StoredSheet);
    if (
      !(await this.tryToSet(this.prefixOf(sheet.section) + sheet.number, text))
    )
      return;
    sheet.length = text.length;
    this.unwritten.delete(sheet);
  }

  private tryToSet(key: string, text: string): Promise<boolean> {
    return this.storage.set(key, text).then(
      () => true,
      () => false,
    );
  }
}
