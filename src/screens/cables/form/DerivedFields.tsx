import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { ChoiceChips } from "@/components/controls/ChoiceChips";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { useLookups } from "@/data/lookups";
import { MAX_CABLE_NAME_LENGTH } from "@/domain/cable/cable";
import { CATEGORIES, CATEGORY_LABELS } from "@/domain/cable/category";
import { formatConnectorPair } from "@/domain/connector/connectorRegistry";
import type { CableFieldProps } from "./cableFormControl";

/** Shows the name generated from the ends as its placeholder. */
export function NameField({ control }: CableFieldProps): ReactElement {
  const { registry } = useLookups();
  const ends = useWatch({ control, name: ["endA", "endB"] });
  const placeholder = ends.includes("")
    ? "Named after its ends"
    : formatConnectorPair(ends, registry);
  return (
    <TextField
      control={control}
      name="name"
      label="Name"
      placeholder={placeholder}
      characterLimit={MAX_CABLE_NAME_LENGTH}
      hint="Optional"
    />
  );
}

/** Follows end A until the user chooses another category. */
export function CategoryField({ control }: CableFieldProps): ReactElement {
  const { registry } = useLookups();
  const { field } = useController({ control, name: "category" });
  const endA = useWatch({ control, name: "endA" });
  const defaultCategory = endA === "" ? null : registry.getConnector(endA).defaultCategory;
  return (
    <Field label="Category" hint={field.value === null ? "Follows end A" : undefined}>
      <ChoiceChips
        label="Category"
        options={CATEGORIES}
        labels={CATEGORY_LABELS}
        value={field.value ?? defaultCategory}
        onChange={field.onChange}
      />
    </Field>
  );
}
