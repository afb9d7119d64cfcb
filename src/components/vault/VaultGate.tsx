import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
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
  const message = "Every entry is deleted for good, and you can set a new PIN. Missions and money stay.";
  if (await confirm({ title: "Erase the vault?", message, label: "Erase vault", isDestructive: true }))
    await eraseVault().catch(showFailure);
}

const tryBiometrics = () => void unlockWithBiometrics().catch(showFailure);

function Unlock() {
  const { field, status } = usePinForm(unlockWithPin, () => {});
  const biometricOn = useVault((state) => state.biometricOn);
  const remainingMs = useVault((state) => state.lockedOutUntil) - useNow();
  const offersBiometrics = biometricOn && remainingMs <= 0;
  useEffect(() => void (offersBiometrics && tryBiometrics()), [offersBiometrics]);
  return (
    <FormScreen
      title="Vault"
      subtitle="Locked"
      status={status}
      saveLabel="Unlock"
      saveDisabled={remainingMs > 0}
    >
      {remainingMs > 0 ? <Banner tone="danger" message={lockOutMessage(remainingMs)} /> : field}
      {offersBiometrics && (
        <Button icon={FingerprintPatternIcon} label="Use face or fingerprint" onPress={tryBiometrics} />
      )}
      <Button kind="link" label="Forgot the PIN?" onPress={askAndErase} />
    </FormScreen>
  );
}

/** Draws its children only while the vault is unlocked, so no route or link reaches an entry before that. */
export function VaultGate({ children }: { children: ReactNode }) {
  const setup = useVaultSetup();
  const isUnlocked = useVault((state) => state.entries !== null);
  // A new form after each lock-out, so that the old error doesn't come back with it.
  const lockedOutUntil = useVault((state) => state.lockedOutUntil);
  const isFocused = useIsFocused();
  if (isUnlocked) return children;
  // A gate under another one must not ask for a face or take the keyboard too.
  if (!isFocused) return null;
  if (setup === "ready") return <Unlock key={lockedOutUntil} />;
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
