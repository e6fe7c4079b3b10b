import { useNavigation } from "expo-router";
import type { BottomTabNavigationProp } from "expo-router/js-tabs";
import { type ReactElement, useEffect } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { TabScreen } from "@/components/screen/Screen";
import { useCatalogue } from "@/data/catalogueQuery";
import { CableIllustration } from "@/entities/cable/CableThumbnail";
import { INITIAL_LIST_STATE, useUpdateCableList } from "@/entities/cable/cableListState";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { CableBrowser } from "./CableBrowser";

export function CablesScreen(): ReactElement {
  const { cables, settings } = useCatalogue();
  const navigation = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
  const updateList = useUpdateCableList();
  const isEmpty = cables.length === 0;

  useEffect(
    () => navigation.addListener("tabPress", () => updateList({ temporaryFilters: null })),
    [navigation, updateList],
  );

  // A search or segment that outlived the last cable would hide the next one.
  useEffect(() => {
    if (isEmpty) updateList(INITIAL_LIST_STATE);
  }, [isEmpty, updateList]);

  if (!isEmpty) return <CableBrowser cables={cables} settings={settings} />;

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
