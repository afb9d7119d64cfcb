import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { isInForeground, onAppState } from "@/device/appState";
import { showFailure } from "@/hooks/records";
import { useNow } from "@/hooks/useNow";
import { useVaultSetup } from "@/hooks/useVaultSetup";
import { eraseVault, lockOutMessage, unlockWithBiometrics, unlockWithPin } from "@/services/vault/access";
import { confirm, openSheet } from "@/store/overlays";
import { useVault } from "@/store/vault";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/FormScreen";
import { FingerprintPatternIcon, KeyRoundIcon, TriangleAlertIcon } from "../ui/icons";
import { Banner, EmptyState } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { NewPinSheet, usePinForm } from "./PinForms";

async function askAndErase() {
  const message =
    "Every entry is deleted for good, and you can set a new PIN. Missions and money stay.\n\nIf a backup includes the vault, you can then import its vault alone, in Settings.";
  if (await confirm({ title: "Erase the vault?", message, label: "Erase vault", isDestructive: true }))
    await eraseVault().catch(showFailure);
}

const tryBiometrics = () => void unlockWithBiometrics().catch(showFailure);

function BiometricsButton() {
  // The vault also locks behind another app, where nothing can be asked.
  useEffect(() => {
    if (isInForeground()) return tryBiometrics();
    const stopWaiting = onAppState("active", () => (stopWaiting(), tryBiometrics()));
    return stopWaiting;
  }, []);
  return <Button icon={FingerprintPatternIcon} label="Use face or fingerprint" onPress={tryBiometrics} />;
}

interface GateProps {
  /** Whether leaving the lock would lose text that was typed behind it. */
  hasUnsavedText?(): boolean;
  children?: ReactNode;
}

function Unlock({ hasUnsavedText, lockedOutMs }: GateProps & { lockedOutMs: number }) {
  const { field, status } = usePinForm(unlockWithPin, () => {});
  const offersBiometrics = useVault((state) => state.biometricOn && state.hasBiometrics);
  const isLockedOut = lockedOutMs > 0;
  return (
    <FormScreen
      title="Vault"
      subtitle={hasUnsavedText?.() ? "Locked. What you typed is kept." : "Locked"}
      status={hasUnsavedText ? { ...status, hasUnsavedText } : status}
      saveLabel="Unlock"
      saveDisabled={isLockedOut}
    >
      {isLockedOut ? <Banner tone="danger" message={lockOutMessage(lockedOutMs)} /> : field}
      {offersBiometrics && !isLockedOut && <BiometricsButton />}
      <Button kind="link" label="Forgot the PIN?" onPress={askAndErase} />
    </FormScreen>
  );
}

function Lock({ hasUnsavedText }: GateProps) {
  const lockedOutMs = useVault((state) => state.lockedOutUntil) - useNow();
  // A new form when a lock-out ends, so that the old error doesn't come back with it.
  return <Unlock key={String(lockedOutMs > 0)} hasUnsavedText={hasUnsavedText} lockedOutMs={lockedOutMs} />;
}

/** Draws its children only while the vault is unlocked, so no route or link reaches an entry before that. */
export function VaultGate({ hasUnsavedText, children }: GateProps) {
  const setup = useVaultSetup();
  const isUnlocked = useVault((state) => state.entries !== null);
  const isFocused = useIsFocused();
  if (isUnlocked) return children;
  // A gate under another one must not ask for a face or take the keyboard too.
  if (!isFocused) return null;
  if (setup === "ready") return <Lock hasUnsavedText={hasUnsavedText} />;
  return (
    <Screen title="Vault">
      {setup === "noPin" && (
        <EmptyState
          icon={KeyRoundIcon}
          title="Keep gate and door codes safe"
          message="They are encrypted on this phone, behind a PIN."
        >
          <Button
            kind="primary"
            label="Set a PIN"
            onPress={() => openSheet(<NewPinSheet hasPin={false} />)}
          />
        </EmptyState>
      )}
      {setup === "unreadable" && (
        <EmptyState
          icon={TriangleAlertIcon}
          title="The vault can't be read"
          message="The phone has lost part of its secure store, as happens after a restore. Erase the vault, then import a backup that includes it."
        >
          <Button kind="danger" label="Erase and start again" onPress={askAndErase} />
        </EmptyState>
      )}
    </Screen>
  );
}
