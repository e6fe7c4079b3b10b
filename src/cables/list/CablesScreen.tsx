import { type ReactElement, useState } from "react";
import { openCableForm } from "@/cables/cableNavigation";
import { Button } from "@/components/Button";
import { EmptyScreenView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { TabScreen } from "@/components/Screen";
import { useRouteParam } from "@/components/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import { CableBrowser } from "./CableBrowser";
import { SortSheet } from "./SortSheet";

export function CablesScreen(): ReactElement {
  const { cables, settings } = useCatalogue();
  const initialStatus = useRouteParam("status") === "retired" ? "retired" : "active";
  const resetKey = useRouteParam("resetKey");
  const [isSorting, setIsSorting] = useState(false);

  if (cables.length === 0) {
    return (
      <TabScreen title="Cables">
        <EmptyScreenView
          illustration="git-commit-outline"
          title="No cables yet"
          message="Add the one nearest to you. It takes a few taps."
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
