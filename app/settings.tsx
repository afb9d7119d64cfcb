import { router } from "expo-router";
import { LocationBanner } from "@/components/recording/LocationBanner";
import { usePlusSwitch } from "@/components/recording/usePlusSwitch";
import { CurrencySheet } from "@/components/settings/CurrencySheet";
import { DataSettings } from "@/components/settings/DataSettings";
import { UnitSetting } from "@/components/settings/UnitSetting";
import { VaultSettings } from "@/components/settings/VaultSettings";
import { useIsSample } from "@/components/shell/SampleBanner";
import { SectionTitle } from "@/components/ui/Card";
import {
  BanknoteIcon,
  CarIcon,
  FileTextIcon,
  MapPinIcon,
  SparklesIcon,
  TagIcon,
  UsersIcon,
} from "@/components/ui/icons";
import { Row, SwitchRow } from "@/components/ui/Row";
import { Screen, Scroll } from "@/components/ui/Screen";
import { hasTileMap } from "@/device/TileMap";
import type { Settings as Values } from "@/domain/records";
import { useAction, useSettings } from "@/hooks/records";
import { openSheet } from "@/store/overlays";

export default function Settings() {
  const { currency, plusMode, mapTiles } = useSettings();
  const isSample = useIsSample();
  const act = useAction();
  const setPlus = usePlusSwitch();
  const update = (change: Partial<Values>) => act(({ settings }) => settings.update(change));
  return (
    <Screen title="Settings">
      <Scroll gap={8}>
        <SwitchRow
          title="Plus mode"
          detail="Free. Records the route behind other apps and adds the efficiency charts."
          icon={SparklesIcon}
          tone="gain"
          value={plusMode}
          onChange={setPlus}
        />
        {plusMode && !isSample && <LocationBanner />}

        <SectionTitle title="Lists" />
        <Row title="Clients" icon={UsersIcon} tone="teal" onPress={() => router.navigate("/clients")} />
        <Row title="Vehicles" icon={CarIcon} tone="teal" onPress={() => router.navigate("/vehicles")} />
        <Row title="Sources" icon={TagIcon} tone="teal" onPress={() => router.navigate("/sources")} />

        <SectionTitle title="Display" />
        <UnitSetting />
        <Row
          title="Currency symbol"
          detail={currency}
          icon={BanknoteIcon}
          tone="warning"
          onPress={() => openSheet(<CurrencySheet />)}
        />
        <SwitchRow
          title="Map tiles"
          detail={
            hasTileMap
              ? "Streets behind your route. Apple or Google sees which area you look at."
              : "This build has no street map, so routes are drawn on a plain ground."
          }
          icon={MapPinIcon}
          tone="warning"
          value={mapTiles && hasTileMap}
          disabled={!hasTileMap}
          onChange={(isOn) => update({ mapTiles: isOn })}
        />

        {!isSample && <VaultSettings />}
        <SectionTitle title="Your data" />
        <Row
          title="Reports"
          detail="Mileage log and statements, for tax or billing"
          icon={FileTextIcon}
          tone="info"
          onPress={() => router.navigate("/reports")}
        />
        {!isSample && <DataSettings />}
      </Scroll>
    </Screen>
  );
}
