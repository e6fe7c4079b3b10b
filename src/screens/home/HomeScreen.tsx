import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/controls/FloatingButton";
import { IconButton } from "@/components/controls/IconButton";
import { TextButton } from "@/components/controls/TextButton";
import { RowCard } from "@/components/list/Card";
import { MenuRow } from "@/components/list/MenuRow";
import { SectionedList } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { Logo } from "@/components/screen/Logo";
import { TabScreen } from "@/components/screen/Screen";
import { useCatalogue } from "@/data/catalogueQuery";
import { type Cable, isActiveCable } from "@/domain/cable/cable";
import { CATEGORY_LABELS } from "@/domain/cable/category";
import { type CategorySummary, summarizeCategories } from "@/domain/cable/statistics";
import { formatCount, formatInteger } from "@/domain/format";
import { openCableForm, useOpenCableList } from "@/entities/cable/cableNavigation";
import { openDeviceForm } from "@/entities/device/deviceNavigation";
import { FavouritesStrip } from "./FavouritesStrip";
import { StarredCableRow } from "./StarredCableRow";
import { useRowAnchor } from "./useRowAnchor";

const CABLES_PER_CATEGORY = 5;

function CategoryHeader({ category, cableCount }: CategorySummary): ReactElement {
  const openCableList = useOpenCableList();
  const title = CATEGORY_LABELS[category];
  return (
    <SectionHeader
      title={title}
      detail={formatInteger(cableCount)}
      trailing={
        <TextButton
          text="See all"
          label={`See all ${title}`}
          onPress={() => openCableList({ categories: [category] })}
        />
      }
    />
  );
}

function CableOverview({
  activeCables,
  deviceCount,
}: {
  activeCables: readonly Cable[];
  deviceCount: number;
}): ReactElement {
  const { listRef, anchorRows, handleHeaderLayout, minContentHeight } = useRowAnchor();
  const favourites = activeCables.filter((cable) => cable.favourite);
  const sections = summarizeCategories(activeCables, CABLES_PER_CATEGORY).map((summary) => ({
    key: summary.category,
    header: <CategoryHeader {...summary} />,
    rows: summary.newestCables,
  }));

  const header = (
    <View onLayout={handleHeaderLayout}>
      <RowCard>
        <MenuRow
          icon="git-compare-outline"
          iconTone="accent"
          title="What fits what?"
          subtitle={
            deviceCount === 0
              ? "Add a device to find out"
              : `${formatCount(activeCables.length, "cable")} across ${formatCount(deviceCount, "device")}`
          }
          onPress={deviceCount === 0 ? openDeviceForm : () => router.navigate("/compatibility")}
        />
      </RowCard>
      {favourites.length > 0 && <FavouritesStrip cables={favourites} />}
    </View>
  );
  return (
    <>
      <SectionedList
        ref={listRef}
        minContentHeight={favourites.length > 0 ? minContentHeight : undefined}
        sections={sections}
        header={header}
        getRowKey={(cable) => cable.id}
        renderRow={(cable) => <StarredCableRow cable={cable} onStar={anchorRows} />}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingButton label="Add cable" onPress={openCableForm} />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { cables, devices } = useCatalogue();
  const activeCables = cables.filter(isActiveCable);

  return (
    <TabScreen
      title="Coilbox"
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate("/settings")}
        />
      }
    >
      {activeCables.length > 0 ? (
        <CableOverview activeCables={activeCables} deviceCount={devices.length} />
      ) : (
        <EmptyScreenView
          illustration={<Logo size={124} />}
          title="Your box is empty"
          message={
            cables.length > 0
              ? "All your cables are retired. You’ll find them on the Cables tab."
              : "Add your cables and devices to see what fits what, and where you put it."
          }
        >
          <Button label="Add cable" icon="add" onPress={openCableForm} />
          <Button variant="secondary" label="Add device" onPress={openDeviceForm} />
        </EmptyScreenView>
      )}
    </TabScreen>
  );
}
