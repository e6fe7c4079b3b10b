import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { Field } from "@/components/form/Field";
import { useLookups } from "@/data/lookups";
import { formatLocationPath, getLocation } from "@/domain/location/location";
import { LocationPickerSheet } from "@/entities/location/LocationPickerSheet";
import { getLocationIcon } from "@/entities/location/locationKinds";
import { cornerRadius, palette, sizes, spacing } from "@/theme/tokens";
import type { CableFieldProps } from "./cableFormControl";

export function LocationField({ control }: CableFieldProps): ReactElement {
  const { locations } = useLookups();
  const { field } = useController({ control, name: "locationId" });
  const [isPicking, setIsPicking] = useState(false);
  const path = formatLocationPath(locations, field.value);

  return (
    <Field label="Location">
      <Touchable
        label={`Location, ${path}`}
        onPress={() => setIsPicking(true)}
        style={styles.select}
      >
        <Icon name={getLocationIcon(getLocation(locations, field.value))} tone="muted" />
        <AppText variant="input" style={styles.path}>
          {path}
        </AppText>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      {isPicking && (
        <LocationPickerSheet
          title="Location"
          selectedId={field.value}
          onClose={() => setIsPicking(false)}
          onSelect={(locationId) => {
            field.onChange(locationId);
            setIsPicking(false);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  path: { flex: 1 },
});
