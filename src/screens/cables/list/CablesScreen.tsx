import { useNavigation } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { TabScreen } from "@/components/screen/Screen";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import { CableIllustration } from "@/entities/cable/CableThumbnail";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { CableBrowser } from "./CableBrowser";
import { SortSheet } from "./SortSheet";

export function CablesScreen(): ReactElement {
  const { cables, settings } = useCatalogue();
  const navigation = useNavigation<{ setParams: (params: { status: undefined }) => void }>();
  const initialStatus = useRouteParam("status") === "retired" ? "retired" : "active";
  const resetKey = useRouteParam("resetKey");
  const [isSorting, setIsSorting] = useState(false);

  // `status` applies to one visit. Left on the route, it would return whenever the list remounts.
  useEffect(() => {
    if (initialStatus === "retired") navigation.setParams({ status: undefined });
  }, [initialStatus, navigation]);

  if (cables.length === 0) {
    return (
      <TabScreen title="Cables">
        <EmptyScreenView
          illustration={<CableIllustration />}
          title="No cables yet"
          message="Start with the one nearest to you, which takes just a few taps."
        >
          <Button label="Add cable" icon="add" onPress={openCableForm} />
        </EmptyScreenView>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Cables"
      actions={<IconButton icon="swap-vertical" label="Sort" onPress={() => setIsSorting(true)} />}
    >
      <CableBrowser
        key={resetKey}
        cables={cables}
        settings={settings}
        initialStatus={initialStatus}
      />
      {isSorting && (
        <SortSheet selectedSort={settings.listSort} onClose={() => setIsSorting(false)} />
      )}
    </TabScreen>
  );
}
