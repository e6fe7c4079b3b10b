import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon, type IconName } from "@/components/controls/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { type Cable, isActiveCable } from "@/domain/cable/cable";
import { CableOverlay, type CableRequest } from "@/entities/cable/CableOverlay";
import { openCableForm } from "@/entities/cable/cableNavigation";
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
  const [request, setRequest] = useState<CableRequest | null>(null);
  const requestAction = (action: CableRequest["action"]): void =>
    setRequest({ action, cables: [cable] });

  return (
    <View style={styles.row}>
      <ActionButton label="Move" icon="cube-outline" onPress={() => requestAction("move")} />
      <ActionButton
        label="Duplicate"
        icon="copy-outline"
        onPress={() => openCableForm({ duplicateId: cable.id })}
      />
      {isActiveCable(cable) ? (
        <ActionButton
          label="Retire"
          icon="archive-outline"
          onPress={() => requestAction("retire")}
        />
      ) : (
        <ActionButton
          label="Delete"
          icon="trash-outline"
          tone="danger"
          onPress={() => requestAction("delete")}
        />
      )}
      {request && <CableOverlay request={request} onClose={() => setRequest(null)} />}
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
