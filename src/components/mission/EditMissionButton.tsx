import { router } from "expo-router";
import { RoundButton } from "../ui/Button";
import { PencilIcon } from "../ui/icons";

export function EditMissionButton({ id }: { id: string }) {
  const edit = () => router.navigate({ pathname: "/mission/edit", params: { id } });
  return <RoundButton label="Edit mission" icon={PencilIcon} onPress={edit} />;
}
