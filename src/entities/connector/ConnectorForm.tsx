import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { ChoiceChips } from "@/components/controls/ChoiceChips";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { useFormSubmit } from "@/components/form/useFormSubmit";
import type { ClosingAction } from "@/components/form/useSubmitLock";
import { SheetForm } from "@/components/overlay/SheetForm";
import { Note } from "@/components/screen/Note";
import { useSaveConnector } from "@/data/connectorMutations";
import { useLookups } from "@/data/lookups";
import {
  CONNECTOR_FAMILIES,
  CONNECTOR_FAMILY_LABELS,
  type ConnectorDefinition,
  type ConnectorFields,
  type ConnectorKey,
  type CustomConnector,
  MAX_CONNECTOR_LABEL_LENGTH,
} from "@/domain/connector/connector";
import { createConnectorFormSchema, findConnectorsNamed } from "@/domain/connector/connectorForm";

interface ConnectorFormProps {
  /** The connector to edit. Without it the form creates one, named `initialLabel` at first. */
  connector?: CustomConnector;
  initialLabel?: string;
  action?: ReactNode;
  /** The existing connectors that can be chosen in place of a duplicate. */
  alternatives?: {
    connectors: readonly ConnectorDefinition[];
    onSelect: (key: ConnectorKey) => void;
  };
  onSaved: (connector: CustomConnector) => void;
  onCancel: () => void;
}

/** The sheet content that adds or edits a custom connector. */
export function ConnectorForm({
  connector,
  initialLabel = "",
  action,
  alternatives,
  onSaved,
  onCancel,
}: ConnectorFormProps): ReactElement {
  const { registry } = useLookups();
  const saveConnector = useSaveConnector();
  const form = useForm<ConnectorFields>({
    resolver: zodResolver(createConnectorFormSchema(registry, connector?.key)),
    defaultValues: {
      label: connector?.label ?? initialLabel,
      family: connector?.family ?? "other",
    },
  });
  const { field: family } = useController({ control: form.control, name: "family" });
  const label = useWatch({ control: form.control, name: "label" });
  const duplicates =
    label === connector?.label ? [] : findConnectorsNamed(label, registry, connector?.key);
  const { submitForm, ...formState } = useFormSubmit(form);

  const createSaveAction = (fields: ConnectorFields): ClosingAction<CustomConnector> => ({
    perform: () => saveConnector({ key: connector?.key, fields }),
    close: onSaved,
  });

  return (
    <SheetForm
      {...formState}
      title={connector ? "Edit connector" : "New connector"}
      subtitle="It fits only ports with this same connector."
      action={action}
      onSave={() => submitForm(createSaveAction)}
      onCancel={onCancel}
    >
      <TextField
        control={form.control}
        name="label"
        label="Connector name"
        placeholder="Watch charger, 4-pin LED…"
        characterLimit={MAX_CONNECTOR_LABEL_LENGTH}
      />
      {duplicates.map((duplicate) =>
        alternatives?.connectors.includes(duplicate) ? (
          <Button
            key={duplicate.key}
            variant="secondary"
            label={`Use ${duplicate.label}`}
            onPress={() => alternatives.onSelect(duplicate.key)}
          />
        ) : (
          <Note
            key={duplicate.key}
            text={`Coilbox already knows this one as ${duplicate.label}.`}
          />
        ),
      )}
      <Field label="Family">
        <ChoiceChips
          label="Family"
          options={CONNECTOR_FAMILIES}
          labels={CONNECTOR_FAMILY_LABELS}
          value={family.value}
          onChange={family.onChange}
        />
      </Field>
    </SheetForm>
  );
}
