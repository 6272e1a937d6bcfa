import type { ListPage } from "@fencerow/core/api/envelopes";
import type { KeyValueStorage } from "../../device/storage";
import { packRecords, unpackRecords, type StoredSheet } from "./sheetFormat";

/** A sheet takes no new record past this many characters, and none grows past twice as many. */
const SHEET_LENGTH = 128_000;

/** Few enough that the screen goes on answering while a long list is read. */
const SHEETS_PER_READ = 8;

interface Sheet<Item> {
  number: number;
  records: Map<string, Item>;
  dropped: Set<string>;
  length: number;
}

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
  private readonly unwritten = new Set<Sheet<Item>>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  private get bookmarkKey(): string {
    return `${this.prefix}bookmark`;
  }

  private get sheetPrefix(): string {
    return `${this.prefix}sheet/`;
  }

  records(): Item[] {
    return this.sheets.flatMap((sheet) => [...sheet.records.values()]);
  }

  droppedGroups(): string[] {
    return this.sheets.flatMap((sheet) => [...sheet.dropped]);
  }

  async read(allKeys: readonly string[]): Promise<void> {
    const keys = allKeys.filter((key) => key.startsWith(this.sheetPrefix));
    const bookmark = await this.storage.get(this.bookmarkKey);
    while (keys.length > 0) {
      const batch = keys.splice(0, SHEETS_PER_READ);
      const texts = await this.storage.getMany(batch);
      batch.forEach((key, index) => this.readSheet(key, texts[index] ?? ""));
    }
    this.sheets.sort((a, b) => a.number - b.number);
    this.bookmark = JSON.parse(bookmark ?? "null") as Bookmark | null;
    this.storedBookmark = bookmark;
  }

  apply({ items, removed, cursor, more }: ListPage<Item>): void {
    for (const item of items) this.put(item);
    for (const id of removed) this.take(id);
    this.bookmark = { cursor, whole: !more || !!this.bookmark?.whole };
  }

  put(record: Item): void {
    const { length } = JSON.stringify(record);
    const home = this.take(record.id);
    const sheet =
      home && home.length + length < 2 * SHEET_LENGTH ? home : this.openSheet();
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

  private readSheet(key: string, text: string): void {
    const { columns, dropped } = JSON.parse(text) as StoredSheet;
    const records = new Map<string, Item>();
    for (const record of unpackRecords(columns) as Item[]) {
      records.set(record.id, record);
    }
    this.sheets.push({
      number: Number(key.slice(this.sheetPrefix.length)),
      records,
      dropped: new Set(dropped),
      length: text.length,
    });
  }

  private openSheet(): Sheet<Item> {
    const last = this.sheets.at(-1);
    if (last && last.length < SHEET_LENGTH) return last;
    const sheet: Sheet<Item> = {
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
    if (!(await this.tryToSet(this.sheetPrefix + sheet.number, text))) return;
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
