import { useState } from "react";
import * as z from "zod/mini";
import { type Day, today } from "@/domain/calendar";
import { editableRate } from "@/domain/clientRates";
import { fields } from "@/domain/fields";
import { editableNumber, formatNumber } from "@/domain/numberFormat";
import { type MileageRate, VEHICLE_KINDS } from "@/domain/records";
import { doubtAboutRate, newestFirst, ratesFault } from "@/domain/report/allowance";
import { formatDate, yearHolding } from "@/domain/report/period";
import { cellText, figure } from "@/domain/report/table";
import { UNIT_NAMES } from "@/domain/units";
import { useVehicles } from "@/hooks/reads";
import { useSettings, useWrite, type Work } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { confirmDoubt } from "@/services/missionDoubts";
import { closeSheet, openSheet } from "@/store/overlays";
import { VEHICLE_OPTIONS, VEHICLES } from "../setup/vehicleKinds";
import { DeleteButton } from "../shell/DeleteButton";
import { Button } from "../ui/Button";
import { FormChoice, FormDay, FormText } from "../ui/FormFields";
import { PlusIcon } from "../ui/icons";
import { Row } from "../ui/Row";
import { FormSheet, Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const schemaIn = (currency: string) =>
  z.object({
    from: fields.day,
    vehicleKind: z.enum(VEHICLE_KINDS),
    rateMills: fields.rateMills(currency),
    lowerAfter: fields.optionalDistance,
    lowerMills: fields.optionalRateMills(currency),
  });

interface RateProps {
  rate?: MileageRate;
  /** The first day of the report in view. */
  viewedDay: Day;
}

function RateForm({ rate, viewedDay, kinds }: RateProps & { kinds: MileageRate["vehicleKind"][] }) {
  const write = useWrite();
  const { currency, mileageRates, yearStart, ...settings } = useSettings();
  const { unit } = rate ?? settings;
  const [hasLower, setHasLower] = useState(Boolean(rate?.lowerMills));
  const viewedYear = yearHolding(viewedDay, yearStart);
  const others = mileageRates.filter(
    ({ from, vehicleKind }) => from !== rate?.from || vehicleKind !== rate.vehicleKind,
  );
  const store =
    (rates: MileageRate[]): Work =>
    (repository) =>
      repository.settings.update({ mileageRates: rates });
  const { control, status } = useEntryForm({
    schema: schemaIn(currency),
    initial: {
      from:
        rate?.from ?? (mileageRates.some(({ from }) => from <= viewedYear.from) ? today() : viewedYear.from),
      vehicleKind: rate?.vehicleKind ?? kinds[0] ?? "car",
      rateMills: rate ? editableRate(rate.rateMills) : "",
      lowerAfter: typeof rate?.lowerAfter === "number" ? editableNumber(rate.lowerAfter) : "",
      lowerMills: rate?.lowerMills ? editableRate(rate.lowerMills) : "",
    },
    async save(values) {
      const typed = { ...values, unit };
      const rates = [...others, typed];
      const fault = ratesFault(rates);
      if (fault) throw fault;
      return (await confirmDoubt(doubtAboutRate(typed, mileageRates))) && write(store(rates));
    },
    onSaved: closeSheet,
  });
  const number = { control, kind: "number" } as const;
  const perUnit = `${currency}/${unit}`;
  return (
    <FormSheet
      title={rate ? "Edit mileage rate" : "New mileage rate"}
      status={status}
      saveLabel="Save rate"
      actions={rate && <DeleteButton noun="rate" remove={store(others)} />}
    >
      <FormText
        {...number}
        name="rateMills"
        label={`Rate per ${UNIT_NAMES[unit].one}`}
        suffix={perUnit}
        hint="From your tax office or employer. The app gives no tax advice."
      />
      <FormDay control={control} name="from" label="Applies from" />
      {kinds.length > 1 && (
        <FormChoice
          control={control}
          name="vehicleKind"
          label="Applies to"
          options={VEHICLE_OPTIONS.filter(({ value }) => kinds.includes(value))}
        />
      )}
      {hasLower ? (
        <>
          <FormText {...number} name="lowerAfter" label="Past this distance in a year" suffix={unit} />
          <FormText {...number} name="lowerMills" label="Lower rate" suffix={perUnit} />
        </>
      ) : (
        <Button kind="link" label="Add a lower rate" onPress={() => setHasLower(true)} />
      )}
    </FormSheet>
  );
}

export function RateSheet({ rate, viewedDay }: RateProps) {
  const vehicles = useVehicles();
  const isOffered = (kind: MileageRate["vehicleKind"]) =>
    kind === rate?.vehicleKind || vehicles?.some((vehicle) => vehicle.kind === kind);
  return vehicles && <RateForm rate={rate} viewedDay={viewedDay} kinds={VEHICLE_KINDS.filter(isOffered)} />;
}

export function RatesSheet({ viewedDay }: { viewedDay: Day }) {
  const { mileageRates, currency } = useSettings();
  const price = (mills: number) => cellText(figure("mills", mills), currency);
  return (
    <Sheet title="Mileage rates">
      <Text variant="small" tone="soft">
        Each applies until the next begins. When a rate changes, add the new one.
      </Text>
      {newestFirst(mileageRates).map((rate) => {
        const { from, vehicleKind, unit, rateMills, lowerMills, lowerAfter } = rate;
        const lower = lowerMills
          ? `Then ${price(lowerMills)} past ${formatNumber(lowerAfter ?? 0)} ${unit}\n`
          : "";
        return (
          <Row
            key={from + vehicleKind}
            title={`${price(rateMills)} a ${UNIT_NAMES[unit].one}`}
            detail={`${lower}${VEHICLES[vehicleKind].label}, from ${formatDate(from)}`}
            icon={VEHICLES[vehicleKind].icon}
            onPress={() => openSheet(<RateSheet rate={rate} viewedDay={viewedDay} />)}
          />
        );
      })}
      <Button
        icon={PlusIcon}
        label="Add a rate"
        onPress={() => openSheet(<RateSheet viewedDay={viewedDay} />)}
      />
    </Sheet>
  );
}
