import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import type { AwaitedPay } from "@/database/queries/payouts";
import { newId } from "@/device/ids";
import { formatDay } from "@/domain/calendar";
import {
  type CoverChoice,
  coverInForce,
  hasWorkWithoutPay,
  likeliestPayer,
  NOTHING_NAMED,
  type PayFacts,
  type PaysFor,
} from "@/domain/earned/proposal";
import { fields } from "@/domain/fields";
import type { Mission, MoneyKind } from "@/domain/records";
import type { SourceChoice, SourcesOfKind } from "@/domain/sourceChoices";
import { usePayFacts, useSourceChoices } from "@/hooks/reads";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useNow";
import { useRecordId } from "@/hooks/useRecordId";
import { showInLedger } from "@/store/ledger";
import { closeSheet } from "@/store/overlays";
import { useOfferToResume } from "../mission/useOfferToResume";
import { RoundButton } from "../ui/Button";
import { FormText } from "../ui/FormFields";
import { NotebookPenIcon } from "../ui/icons";
import { FormSheet } from "../ui/Sheet";
import { CoverField } from "./CoverField";
import { SourceField } from "./SourceField";

interface QuickMoneyProps {
  kind: MoneyKind;
  mission: Pick<Mission, "id" | "day" | "clientId"> | null;
  /** The payout that Home offered to record. */
  awaited?: AwaitedPay;
}

/** An amount and Save: dated and linked by the running mission or, with none, for the work that it seems to pay for. */
export function QuickMoneySheet(props: QuickMoneyProps) {
  const sources = useSourceChoices(props.mission?.clientId);
  const facts = usePayFacts();
  return sources && facts && <QuickMoneyForm {...props} sources={sources[props.kind]} facts={facts} />;
}

function QuickMoneyForm({
  kind,
  sources,
  facts,
  mission,
  awaited,
}: QuickMoneyProps & { sources: SourcesOfKind; facts: PayFacts }) {
  const offerToResume = useOfferToResume();
  const write = useWrite();
  const { money, currency } = useFormat();
  const id = useRecordId();
  // Folded away, so that Save stays above the keypad on a small phone.
  const [hasNote, setHasNote] = useState(false);
  const today = useToday();
  const date = mission?.day ?? today;
  const mayBePayout = kind === "income" && !mission;

  const paysForOf = (source: SourceChoice, cover: CoverChoice): PaysFor =>
    mayBePayout
      ? coverInForce({ kind, source, date, cover }, facts, awaited)
      : { ...NOTHING_NAMED, missionId: mission?.id ?? null };
  const { control, status } = useEntryForm({
    schema: z.object({
      amountCents: fields.amountCents(currency),
      source: fields.source,
      cover: z.custom<CoverChoice>(),
      note: fields.note,
    }),
    initial: {
      amountCents: "",
      source: awaited?.source ?? (mayBePayout ? likeliestPayer(facts, sources, date) : sources.preselected),
      cover: null,
      note: "",
    },
    save: ({ cover, ...values }) =>
      write(({ transactions }) =>
        transactions.save({
          ...values,
          ...paysForOf(values.source, cover),
          id,
          kind,
          date,
          newSourceId: newId(),
        }),
      ),
    onSaved({ source }) {
      closeSheet();
      showInLedger({ id, kind, date, source });
      offerToResume(mission?.id ?? null);
    },
  });
  const [source, cover] = useWatch({ control, name: ["source", "cover"] });
  const paysFor = paysForOf(source, cover);
  return (
    <FormSheet
      title={awaited ? "Record payout" : `Add ${kind}`}
      status={status}
      saveLabel={`Save ${kind}`}
      actions={
        !hasNote && <RoundButton label="Add a note" icon={NotebookPenIcon} onPress={() => setHasNote(true)} />
      }
    >
      <FormText
        control={control}
        name="amountCents"
        kind="number"
        label="Amount"
        placeholder={money(0)}
        hint={date === today ? undefined : `Dated ${formatDay(date)}, the mission's day.`}
        autoFocus
        onSubmitEditing={status.submit}
      />
      <SourceField
        control={control}
        name="source"
        options={sources.options}
        own={awaited?.source}
        isKnown={awaited !== undefined}
      />
      {mayBePayout &&
        (awaited !== undefined ||
          cover !== null ||
          (paysFor.coversFrom ?? paysFor.missionId) !== null ||
          hasWorkWithoutPay(facts)) && (
          <CoverField control={control} name="cover" kind={kind} facts={facts} shown={paysFor} />
        )}
      {hasNote && <FormText control={control} name="note" label="Note (optional)" autoFocus />}
    </FormSheet>
  );
}
