import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { RowCard } from "@/components/list/Card";
import type { Cable } from "@/domain/cable/cable";
import type { AdapterRoute } from "@/domain/compatibility/adapterRoutes";
import { needsPowerCheck } from "@/domain/compatibility/pairWarnings";
import { formatInteger } from "@/domain/format";
import { CableRow } from "@/entities/cable/CableRow";
import { RowCaption } from "@/entities/compatibility/FitCableRow";
import { WarningNote } from "@/entities/compatibility/FitFootnote";
import { cornerRadius, getTint, spacing } from "@/theme/tokens";

function RouteStep({
  stepNumber,
  text,
  cable,
}: {
  stepNumber: number;
  text: string;
  cable: Cable;
}): ReactElement {
  const marker = (
    <View style={styles.marker}>
      <AppText variant="small" tone="accent">
        {formatInteger(stepNumber)}
      </AppText>
    </View>
  );
  return (
    <>
      <RowCaption text={text} leading={marker} />
      <CableRow cable={cable} />
    </>
  );
}

/** An adapter and a cable, in the order in which to plug them in. */
export function RouteCard({ route }: { route: AdapterRoute }): ReactElement {
  const { adapter, cable, adapterDevice, cableDevice } = route;
  const hasPowerWarning = needsPowerCheck([adapter.endA, adapter.endB, cable.endA, cable.endB]);

  return (
    <>
      <RowCard>
        <RouteStep stepNumber={1} text={`Into ${adapterDevice.name}`} cable={adapter} />
        <RouteStep stepNumber={2} text={`From there to ${cableDevice.name}`} cable={cable} />
      </RowCard>
      {hasPowerWarning && <WarningNote warning="power" />}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.pill,
    backgroundColor: getTint("accent"),
  },
});
