import { type ReactElement, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/controls/TextButton";
import { FieldError } from "@/components/form/Field";
import { useLookups } from "@/data/lookups";
import type { ConnectorKey } from "@/domain/connector/connector";
import { CABLE_END_LETTERS, CableDiagram, type CableEnd } from "@/entities/cable/CableDiagram";
import { ConnectorPickerSheet } from "@/entities/connector/ConnectorPickerSheet";
import { spacing } from "@/theme/tokens";
import type { CableFieldProps } from "./cableFormControl";

const CABLE_ENDS: readonly CableEnd[] = ["endA", "endB"];

export function EndsField({ control }: CableFieldProps): ReactElement {
  const { registry } = useLookups();
  const ends = {
    endA: useController({ control, name: "endA" }),
    endB: useController({ control, name: "endB" }),
  };
  const colour = useWatch({ control, name: "colour" });
  const [activeEnd, setActiveEnd] = useState<CableEnd | null>(null);
  const endA = ends.endA.field.value;
  const endB = ends.endB.field.value;

  function selectConnector(end: CableEnd, key: ConnectorKey): void {
    ends[end].field.onChange(key);
    setActiveEnd(end === "endA" && endB === "" ? "endB" : null);
  }

  function swapEnds(): void {
    ends.endA.field.onChange(endB);
    ends.endB.field.onChange(endA);
  }

  return (
    <View style={styles.field}>
      <CableDiagram
        endA={endA}
        endB={endB}
        colour={colour}
        caption={endA !== endB && <TextButton text="Swap ends" onPress={swapEnds} />}
        onPressEnd={setActiveEnd}
        invalidEnds={CABLE_ENDS.filter((end) => ends[end].fieldState.invalid)}
      />
      {CABLE_ENDS.map((end) => (
        <FieldError key={end} message={ends[end].fieldState.error?.message} />
      ))}
      {activeEnd && (
        <ConnectorPickerSheet
          title={`End ${CABLE_END_LETTERS[activeEnd]}`}
          detail={
            activeEnd === "endB" && endA !== ""
              ? `${registry.getConnector(endA).label} to…`
              : undefined
          }
          hint={
            activeEnd === "endA"
              ? "Start with the end that goes into the device. It sets the category."
              : undefined
          }
          target="cable-end"
          selectedKey={ends[activeEnd].field.value}
          onSelect={(key) => selectConnector(activeEnd, key)}
          onClose={() => setActiveEnd(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
