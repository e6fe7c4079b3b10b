import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { useLookups } from "@/data/lookups";
import { formatLocationPath, getLocation } from "@/domain/location/location";
import { getLocationIcon } from "@/entities/location/locationKinds";
import { useOpenLocation } from "@/entities/location/locationNavigation";
import { palette, sizes, spacing } from "@/theme/tokens";

export function LocationLink({ locationId }: { locationId: string | null }): ReactElement {
  const { locations } = useLookups();
  const openLocation = useOpenLocation();
  const path = formatLocationPath(locations, locationId);

  return (
    <Touchable
      label={`Location, ${path}`}
      onPress={() => openLocation(locationId)}
      style={styles.row}
    >
      <Icon name={getLocationIcon(getLocation(locations, locationId))} tone="accent" />
      <AppText variant="rowTitle" style={styles.path}>
        {path}
      </AppText>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  path: { flex: 1 },
});
