import type { Load } from "@fencerow/core/records/load";
import type { CropTable } from "@fencerow/core/yield/table";
import { type ReactElement, useState } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ListRow } from "../../components/ListRow";
import { IconAction } from "../../components/IconAction";
import { Sheet } from "../../components/Sheet";
import type { Step } from "../../reports/exportFile";
import { fileStem } from "../../reports/fileName";
import type { Report } from "../../reports/page";
import { useExport } from "../../reports/useExport";
import { sheetsToXlsx, sheetToCsv } from "../../reports/yield/sheetFiles";
import { cropsSheet, loadsSheet, yieldSheet } from "../../reports/yield/sheets";
import type { YieldSources } from "../../reports/yield/sources";
import { useLoadsBySeason } from "./useLedger";
import { useYieldSources } from "./useYieldSources";

interface Props {
  year: number;
  /** Left out for the whole table. */
  fieldName?: string;
  /** The rows on the screen, in its order. */
  tables: readonly CropTable[];
  makeReport: (
    sources: YieldSources,
    loads: Load[],
    step: Step,
  ) => Report | Promise<Report>;
}

export const ShareYield = ({
  year,
  fieldName,
  tables,
  makeReport,
}: Props): ReactElement => {
  const [open, setOpen] = useState(false);
  const { share, preview, overlay } = useExport();
  const sources = useYieldSources();
  const loadsBySeason = useLoadsBySeason();

  const stem = (what: string): string =>
    fileStem(what, fieldName ?? sources.farmName, year);
  const loads = (): Load[] =>
    tables.flatMap(({ lines }) =>
      lines.flatMap(({ row }) => loadsBySeason.get(row.season.id) ?? []),
    );
  const pdf = async (step: Step) => ({
    type: "pdf" as const,
    stem: stem("yield"),
    content: await makeReport(sources, loads(), step),
  });
  const xlsx = async () => ({
    type: "xlsx" as const,
    stem: stem("yield"),
    content: await sheetsToXlsx([
      yieldSheet(tables, sources),
      loadsSheet(tables, loads(), sources),
      ...(fieldName ? [] : [cropsSheet(tables, sources)]),
    ]),
  });
  const yieldCsv = () => ({
    type: "csv" as const,
    stem: stem("yield"),
    content: sheetToCsv(yieldSheet(tables, sources)),
  });
  const loadsCsv = () => ({
    type: "csv" as const,
    stem: stem("loads"),
    content: sheetToCsv(loadsSheet(tables, loads(), sources)),
  });

  const close = (): void => setOpen(false);
  const closeAnd = (act: () => void) => (): void => {
    close();
    act();
  };

  return (
    <>
      <IconAction
        icon="share-variant"
        label="Share"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={
            fieldName
              ? `Share ${fieldName} ${year}`
              : `Share the ${year} yield table`
          }
          onClose={close}
          actions={
            <>
              <ActionButton look="text" label="Cancel" onPress={close} />
              <ActionButton
                look="outline"
                label="Preview"
                onPress={closeAnd(() => preview(pdf))}
              />
            </>
          }
        >
          <ListRow
            icon="file-pdf-box"
            title="PDF report"
            detail="For a landlord or an insurer"
            onPress={closeAnd(() => share(pdf))}
          />
          <ListRow
            icon="microsoft-excel"
            title="Excel workbook"
            detail="Yields and loads in one file"
            onPress={closeAnd(() => share(xlsx))}
          />
          <ListRow
            icon="file-delimited-outline"
            title="CSV of yields"
            detail="One row per field"
            onPress={closeAnd(() => share(yieldCsv))}
          />
          <ListRow
            icon="file-delimited-outline"
            title="CSV of loads"
            detail="One row per load"
            onPress={closeAnd(() => share(loadsCsv))}
          />
        </Sheet>
      )}
      {overlay}
    </>
  );
};
