import type { Import } from "@domain/schemas/data";

export interface ImportRow extends Import {
  venueId: string;
  /** A hash of the whole file and its sheet's number. */
  fingerprint: string;
  /** Each slice renews it, which tells other processes that the import is alive. */
  touchedAt: string;
}

/** It outlives its reservation, so that the same file does not bring a deleted one back. */
interface ImportedRow {
  importId: string;
  row: number;
  reservationId: string;
}

/** Neither table holds anything about a guest. */
export interface ImportTables {
  imports: ImportRow;
  importedRows: ImportedRow;
}
