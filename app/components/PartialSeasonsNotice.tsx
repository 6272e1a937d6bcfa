import type { ReactElement } from "react";
import { Notice } from "./Notice";
import { toast } from "./toast";
import { usePartialSeasons } from "../hooks/useRecords";

export const PartialSeasonsNotice = (): ReactElement | null => {
  const { ids, fetchAll } = usePartialSeasons();
  if (ids.size === 0) return null;
  const download = async (): Promise<void> => {
    const refusal = await fetchAll();
    if (refusal) toast(refusal.message, "error");
  };
  return (
    <Notice action={{ label: "Download", onPress: () => void download() }}>
      Some past seasons were cleared from this phone to make room.
    </Notice>
  );
};
