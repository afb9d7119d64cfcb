import { useWrite } from "./records";

/** Brings the screens up to date after a service has changed the records by itself. */
export function useRefresh(): () => Promise<void> {
  const write = useWrite();
  return () => write(async () => {});
}
