import { useEffect, useState } from "react";
import { useDevice } from "./DeviceContext";

/** An address to show a stored picture by: undefined while it is looked up, null if there is no such file. */
export const useFileUri = (path: string | null): string | null | undefined => {
  const { files } = useDevice();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    if (path === null) return;
    let wanted = true;
    void files.uri(path).then((uri) => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [files, path]);

  if (path === null) return null;
  return found?.path === path ? found.uri : undefined;
};
