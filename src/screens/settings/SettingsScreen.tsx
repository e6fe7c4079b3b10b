import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Field } from "@/components/form/Field";
import { RowCard } from "@/components/list/Card";
import { MenuRow } from "@/components/list/MenuRow";
import { StackScreen } from "@/components/screen/Screen";
import { useBottomPadding } from "@/components/screen/ScreenFooter";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useCatalogue } from "@/data/catalogueQuery";
import { useUpdateSettings } from "@/data/settingsMutations";
import { useHasBackup } from "@/data/transferMutations";
import { formatInteger } from "@/domain/format";
import { UNIT_SYSTEMS, type UnitSystem } from "@/domain/length/length";
import { spacing } from "@/theme/tokens";
import { AboutApp } from "./AboutApp";
import { EraseDialog } from "./EraseDialog";
import { ExportRow } from "./ExportRow";
import { ImportRow } from "./ImportRow";
import { UndoImportRow } from "./UndoImportRow";

const UNIT_SYSTEM_LABELS: Record<UnitSystem, string> = { metric: "Metric", imperial: "Imperial" };

export function SettingsScreen(): ReactElement {
  const { settings, connectors } = useCatalogue();
  const updateSettings = useUpdateSettings();
  const hasBackup = useHasBackup();
  const bottomPadding = useBottomPadding();
  const [isErasing, setIsErasing] = useState(false);

  return (
    <StackScreen title="Settings">
      <ScrollContent bottomPadding={bottomPadding}>
        <View style={styles.groups}>
          <Field label="Length unit">
            <SegmentedControl
              label="Length unit"
              options={UNIT_SYSTEMS}
              labels={UNIT_SYSTEM_LABELS}
              value={settings.unit}
              onChange={(unit) => updateSettings({ unit })}
            />
          </Field>
          <Field label="Catalogue">
            <RowCard>
              <MenuRow
                icon="extension-puzzle-outline"
                title="Custom connectors"
                subtitle={
                  connectors.length === 0
                    ? "Add plugs of your own"
                    : `${formatInteger(connectors.length)} of your own`
                }
                onPress={() => router.navigate("/settings/connectors")}
              />
              <ExportRow />
              <ImportRow />
              {hasBackup && <UndoImportRow />}
            </RowCard>
          </Field>
          <RowCard>
            <MenuRow
              icon="trash-outline"
              iconTone="danger"
              title="Erase all data"
              subtitle="Start again with an empty box"
              onPress={() => setIsErasing(true)}
            />
          </RowCard>
        </View>
        <AboutApp />
      </ScrollContent>
      {isErasing && <EraseDialog onClose={() => setIsErasing(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg + 2, paddingTop: spacing.xs },
});
