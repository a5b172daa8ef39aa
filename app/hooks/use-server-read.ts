import { keepPreviousData, useQuery, type QueryKey } from "@tanstack/react-query";
import { useEffect } from "react";
import { keepReadsFresh, queryClient } from "@/sync/server-reads";

export interface ServerRead<Value> {
  value?: Value;
  failure?: unknown;
  isReading: boolean;
  reload: () => void;
}

interface ReadPlan<Value> {
  /** Its first part decides which events make it read again: see `keepReadsFresh`. */
  key: QueryKey;
  read: () => Promise<Value>;
  enabled?: boolean;
  /** Goes on showing the value of the key before, until that of the new one has come. */
  keepsPrevious?: boolean;
}

/** For what one screen alone shows, and the device doesn't store. Not for the first bundle. */
export function useServerRead<Value>({
  key,
  read,
  enabled,
  keepsPrevious,
}: ReadPlan<Value>): ServerRead<Value> {
  useEffect(keepReadsFresh, []);
  const { data, error, isFetching, refetch } = useQuery(
    {
      queryKey: key,
      queryFn: () => read(),
      enabled,
      placeholderData: keepsPrevious ? keepPreviousData : undefined,
    },
    queryClient
  );
  return {
    value: data,
    failure: error ?? undefined,
    isReading: isFetching,
    reload: () => void refetch(),
  };
}
