import { useConnection } from "@/stores/connection";

export function useOffline(): boolean {
  return useConnection((connection) => connection.offline);
}
