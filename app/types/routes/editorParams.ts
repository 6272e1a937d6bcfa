/** An editor opens on a record, on a refused draft, or with neither for a new record. */
export type EditorParams = { id?: string; draftId?: string };
