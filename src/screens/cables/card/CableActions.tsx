import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon, type IconName } from "@/components/controls/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { showSuccessToast } from "@/components/overlay/toast";
import { navigateBack } from "@/components/screen/navigation";
import { useMoveCable } from "@/data/cableMutations";
import { type Cable, isActiveCable } from "@/domain/cable/cable";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { DeleteCableDialog } from "@/entities/cable/DeleteCableDialog";
import { RetireSheet } from "@/entities/cable/RetireSheet";
import { LocationPickerSheet } from "@/entities/location/LocationPickerSheet";
import { cornerRadius, palette, sizes, spacing, type Tone } from "@/theme/tokens";

interface ActionButtonProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

function ActionButton({ label, icon, tone, onPress }: ActionButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="action" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CableActions({ cable }: { cable: Cable }): ReactElement {
  const moveCable = useMoveCable();
  const [overlay, setOverlay] = useState<"move" | "retire" | "delete" | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  async function selectLocation(locationId: string | null): Promise<void> {
    if (locationId !== cable.locationId) {
      if (!(await moveCable({ id: cable.id, locationId }))) return;
      showSuccessToast("Cable moved");
    }
    closeOverlay();
  }

  return (
    <View style={styles.row}>
      <ActionButton label="Move" icon="cube-outline" onPress={() => setOverlay("move")} />
      <ActionButton
        label="Duplicate"
        icon="copy-outline"
        onPress={() => openCableForm({ duplicateId: cable.id })}
      />
      {isActiveCable(cable) ? (
        <ActionButton label="Retire" icon="archive-outline" onPress={() => setOverlay("retire")} />
      ) : (
        <ActionButton
          label="Delete"
          icon="trash-outline"
          tone="danger"
          onPress={() => setOverlay("delete")}
        />
      )}
      {overlay === "move" && (
        <LocationPickerSheet
          title="Move to"
          selectedId={cable.locationId}
          onSelect={selectLocation}
          onClose={closeOverlay}
        />
      )}
      {overlay === "retire" && <RetireSheet cable={cable} onClose={closeOverlay} />}
      {overlay === "delete" && (
        <DeleteCableDialog cable={cable} onDeleted={navigateBack} onClose={closeOverlay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: "28%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    borderRadius: cornerRadius.tile,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
