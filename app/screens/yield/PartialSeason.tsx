import { type ReactElement, useState } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { Skeleton } from "../../components/Skeleton";
import { usePartialSeasons } from "../../hooks/useRecords";

/** Stands in for figures that would be wrong, because some of the season's records are not on the phone. */
export const PartialSeason = ({ year }: { year: number }): ReactElement => {
  const { fetchAll } = usePartialSeasons();
  const [fetching, setFetching] = useState(false);
  const [problem, setProblem] = useState<string>();

  const download = async (): Promise<void> => {
    setFetching(true);
    setProblem((await fetchAll())?.message);
    setFetching(false);
  };

  if (fetching) return <Skeleton />;
  return (
    <>
      {problem && <Notice tone="alert">{problem}</Notice>}
      <EmptyState
        icon="cloud-download-outline"
        title={`${year} is not all on this phone`}
        message="Some of its records were cleared to make room, so it can't be totalled. They are safe on the farm's server."
        action={{ label: "Download", onPress: () => void download() }}
      />
    </>
  );
};
