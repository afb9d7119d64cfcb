import { router } from "expo-router";
import { showFailure } from "@/hooks/records";
import { useVaultSetup } from "@/hooks/useVaultSetup";
import { setBiometrics } from "@/services/vault/access";
import { openSheet } from "@/store/overlays";
import { useVault } from "@/store/vault";
import { SectionTitle } from "../ui/Card";
import { FingerprintPatternIcon, LockIcon } from "../ui/icons";
import { Row, SwitchRow } from "../ui/Row";
import { NewPinSheet, PinSheet } from "../vault/PinForms";

function switchBiometrics(isOn: boolean) {
  if (!isOn) return void setBiometrics({ isOn }).catch(showFailure);
  openSheet(
    <PinSheet
      reason="Any face or fingerprint that unlocks this phone will open the vault."
      check={(pin) => setBiometrics({ isOn, pin })}
    />,
  );
}

export function VaultSettings() {
  const setup = useVaultSetup();
  const biometricOn = useVault((state) => state.biometricOn);
  const isAvailable = useVault((state) => state.hasBiometrics);
  const hasPin = setup === "ready";
  const editPin = () =>
    setup === "unreadable" ? router.navigate("/vault") : openSheet(<NewPinSheet hasPin={hasPin} />);
  return (
    <>
      <SectionTitle title="Vault" />
      <Row title={hasPin ? "Change the PIN" : "Set a PIN"} icon={LockIcon} tone="violet" onPress={editPin} />
      {hasPin && (isAvailable || biometricOn) && (
        <SwitchRow
          title="Face or fingerprint"
          detail={
            isAvailable
              ? "The PIN always works too."
              : "This phone has none that is secure enough, so use the PIN."
          }
          icon={FingerprintPatternIcon}
          tone="violet"
          value={biometricOn}
          onChange={switchBiometrics}
        />
      )}
    </>
  );
}
