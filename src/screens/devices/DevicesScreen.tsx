import { uniqBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Button } from "@/components/controls/Button";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/controls/FloatingButton";
import { Icon } from "@/components/controls/Icon";
import { SELECTED_SURFACE } from "@/components/controls/selectionStyle";
import { Touchable } from "@/components/controls/Touchable";
import { type ListSection, SectionedList } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { TabSearch } from "@/components/list/TabSearch";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { NoMatchView } from "@/components/screen/NoMatchView";
import { TabScreen } from "@/components/screen/Screen";
import { useCatalogue } from "@/data/catalogueQuery";
import { groupItems } from "@/domain/collections";
import { DEVICE_KINDS, type Device } from "@/domain/device/device";
import { formatInteger } from "@/domain/format";
import { DEVICE_KIND_DISPLAY, searchDevices } from "@/entities/device/deviceKinds";
import { openDeviceForm } from "@/entities/device/deviceNavigation";
import { cornerRadius, sizes, spacing } from "@/theme/tokens";
import { MAX_HEADER_FONT_SCALE } from "@/theme/typography";
import { DeviceSummaryRow } from "./DeviceSummaryRow";

function buildSections(devices: readonly Device[]): ListSection<Device>[] {
  const devicesByKind = groupItems(devices, (device) => device.kind);
  return DEVICE_KINDS.flatMap((kind) => {
    const rows = devicesByKind.get(kind);
    if (!rows) return [];
    const header = (
      <SectionHeader
        title={DEVICE_KIND_DISPLAY[kind].groupTitle}
        detail={formatInteger(rows.length)}
      />
    );
    return { key: kind, header, rows };
  });
}

export function DevicesScreen(): ReactElement {
  const { cables, devices } = useCatalogue();
  const [query, setQuery] = useState("");
  const sections = buildSections(searchDevices(devices, query));
  const kindCount = uniqBy(devices, (device) => device.kind).length;

  const checkButton = (
    <Touchable
      label="Check fit"
      onPress={() => router.navigate("/compatibility")}
      style={styles.checkButton}
    >
      <Icon name="git-compare-outline" size={18} tone="accent" />
      <AppText variant="action" tone="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        Check fit
      </AppText>
    </Touchable>
  );

  return (
    <TabScreen title="Devices" actions={checkButton}>
      {devices.length === 0 ? (
        <EmptyScreenView
          illustration="laptop-outline"
          title="No devices yet"
          message="Add a device and its ports to see which of your cables fit it."
        >
          <Button label="Add device" icon="add" onPress={openDeviceForm} />
        </EmptyScreenView>
      ) : (
        <>
          <TabSearch
            pluralNoun="devices"
            rowCount={devices.length + kindCount}
            query={query}
            onQueryChange={setQuery}
          />
          <SectionedList
            sections={sections}
            scrollResetKey={query}
            footer={
              sections.length === 0 ? (
                <NoMatchView pluralNoun="devices" onClear={() => setQuery("")} />
              ) : undefined
            }
            getRowKey={(device) => device.id}
            renderRow={(device) => <DeviceSummaryRow device={device} cables={cables} />}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
          />
          <FloatingButton label="Add device" onPress={openDeviceForm} />
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  checkButton: {
    ...SELECTED_SURFACE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    borderRadius: cornerRadius.pill,
    borderWidth: 1,
  },
});
