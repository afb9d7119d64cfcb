import { Stack } from "expo-router";
import { rootCause } from "@/domain/errors";
import { Overlays } from "./Overlays";
import { Rescue } from "./Rescue";
import { Trouble } from "./Trouble";

const TITLE = "Your records can't be opened";

/** The whole app while its records won't open: the vault works, and every other route is the way to mend them. */
export function ClosedRecords({ failure, onRetry }: { failure: unknown; onRetry(): void }) {
  if (/NoModificationAllowed|Access Handle/.test(rootCause(failure))) {
    const message = "The app is open in another tab. Close that one, then reload this page.";
    return <Trouble title={TITLE} message={message} onRetry={onRetry} />;
  }
  return (
    <Overlays>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          route.name === "vault" ? children : <Rescue title={TITLE} failure={failure} onRetry={onRetry} />
        }
      />
    </Overlays>
  );
}
