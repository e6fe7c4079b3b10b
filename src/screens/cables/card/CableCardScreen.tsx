import { router } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Badge } from "@/components/controls/Badge";
import { IconButton } from "@/components/controls/IconButton";
import { RecordScreen } from "@/components/screen/RecordScreen";
import { StackScreen } from "@/components/screen/Screen";
import { useBottomPadding } from "@/components/screen/ScreenFooter";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useMarkCablesViewed } from "@/data/cableMutations";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { type Cable, CONDITION_LABELS, isActiveCable } from "@/domain/cable/cable";
import { CATEGORY_LABELS } from "@/domain/cable/category";
import type { Device } from "@/domain/device/device";
import { formatDetailedLength, NOT_MEASURED_LABEL } from "@/domain/length/length";
import { findRecord } from "@/domain/record";
import { CableDiagram } from "@/entities/cable/CableDiagram";
import { FavouriteButton } from "@/entities/cable/FavouriteButton";
import { conditionTones, spacing } from "@/theme/tokens";
import { CableActions } from "./CableActions";
import { CableDetails } from "./CableDetails";
import { FitsSection } from "./FitsSection";
import { LocationLink } from "./LocationLink";
import { RetirementSection } from "./RetirementSection";

function CableCard({ cable, devices }: { cable: Cable; devices: readonly Device[] }): ReactElement {
  const { unitSystem } = useLookups();
  const bottomPadding = useBottomPadding();
  const markCablesViewed = useMarkCablesViewed();
  const markViewed = useEffectEvent((id: string) => markCablesViewed({ ids: [id] }));

  useEffect(() => {
    markViewed(cable.id);
  }, [cable.id]);

  const actions = (
    <>
      <FavouriteButton cable={cable} variant="round" />
      <IconButton
        icon="create-outline"
        label="Edit cable"
        onPress={() => router.navigate(`/cables/${cable.id}/edit`)}
      />
    </>
  );
  return (
    <StackScreen actions={actions}>
      <ScrollContent bottomPadding={bottomPadding}>
        <View style={styles.heading}>
          <AppText variant="title" role="heading">
            {cable.name}
          </AppText>
          <View style={styles.summary}>
            {!isActiveCable(cable) && <Badge text="Retired" />}
            <Badge
              text={CONDITION_LABELS[cable.condition]}
              tone={conditionTones[cable.condition]}
            />
            <AppText variant="caption" tone="muted">
              {[CATEGORY_LABELS[cable.category], cable.purpose].filter(Boolean).join(" · ")}
            </AppText>
          </View>
        </View>
        <CableDiagram
          endA={cable.endA}
          endB={cable.endB}
          colour={cable.colour}
          caption={
            <AppText variant="label" tone="muted" align="center" style={styles.length}>
              {cable.lengthCm === null
                ? NOT_MEASURED_LABEL
                : formatDetailedLength(cable.lengthCm, unitSystem)}
            </AppText>
          }
          footer={<LocationLink locationId={cable.locationId} />}
        />
        <View>
          <CableActions cable={cable} />
          {isActiveCable(cable) ? (
            <FitsSection cable={cable} devices={devices} />
          ) : (
            <RetirementSection cable={cable} />
          )}
          <CableDetails cable={cable} />
        </View>
      </ScrollContent>
    </StackScreen>
  );
}

export function CableCardScreen(): ReactElement {
  const { cables, devices } = useCatalogue();
  const cable = findRecord(cables, useRouteParam("id"));
  return (
    <RecordScreen
      subject="Cable"
      record={cable}
      renderRecord={(record) => <CableCard cable={record} devices={devices} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  length: { paddingVertical: spacing.md },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
