import { showFailure } from "@/hooks/records";
import { CLEAR_AFTER_MS, copySecret } from "@/services/vault/clipboard";
import { noteUse } from "@/services/vault/entries";
import { showToast } from "@/store/overlays";
import { RoundButton } from "../ui/Button";
import { CopyIcon, EyeIcon, EyeOffIcon } from "../ui/icons";

interface SecretButtonsProps {
  id: string;
  /** What a screen reader calls the secret. */
  name: string;
  secret: string;
  isRevealed: boolean;
  onReveal(isRevealed: boolean): void;
}

export function SecretButtons({ id, name, secret, isRevealed, onReveal }: SecretButtonsProps) {
  function toggle() {
    onReveal(!isRevealed);
    if (!isRevealed) void noteUse(id);
  }
  function copy() {
    copySecret(secret).then(
      () =>
        showToast(`Copied. Cleared in ${CLEAR_AFTER_MS / 1000} s, or when you come back here after that.`),
      showFailure,
    );
    void noteUse(id);
  }
  return (
    <>
      <RoundButton
        label={`${isRevealed ? "Hide" : "Reveal"} ${name}`}
        icon={isRevealed ? EyeOffIcon : EyeIcon}
        onPress={toggle}
      />
      <RoundButton label={`Copy ${name}`} icon={CopyIcon} onPress={copy} />
    </>
  );
}
