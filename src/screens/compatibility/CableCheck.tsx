import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { RowCard } from "@/components/list/Card";
import { SectionedList } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { useBottomPadding } from "@/components/screen/ScreenFooter";
import { useCatalogue } from "@/data/catalogueQuery";
import type { Cable } from "@/domain/cable/cable";
import { findCompatibleDevices } from "@/domain/compatibility/compatibility";
import { needsPowerCheck } from "@/domain/compatibility/pairWarnings";
import { formatCount } from "@/domain/format";
import { CableRow } from "@/entities/cable/CableRow";
import { CableIllustration } from "@/entities/cable/CableThumbnail";
import { DeviceMatchRow } from "@/entities/compatibility/DeviceMatchRow";
import { FitFootnote } from "@/entities/compatibility/FitFootnote";
import { UnmatchedEndNotices } from "@/entities/compatibility/UnmatchedEndNotices";
import { CablePickerSheet } from "./CablePickerSheet";

function CableMatches({
  cable,
  onPickCable,
}: {
  cable: Cable;
  onPickCable: () => void;
}): ReactElement {
  const { devices } = useCatalogue();

  const bottomPadding = useBottomPadding();
  const matches = findCompatibleDevices(cable, devices);

  const header = (
    <View>
      <RowCard>
        <CableRow cable={cable} actionText="Change" onPress={onPickCable} />
      </RowCard>
      <SectionHeader title="Fits" detail={formatCount(matches.length, "device")} />
      <UnmatchedEndNotices cable={cable} matches={matches} />
    </View>
  );
  return (
    <SectionedList
      sections={[{ key: "devices", rows: matches }]}
      header={header}
      footer={
        matches.length > 0 ? (
          <FitFootnote
            hasPowerWarning={matches.some((match) => needsPowerCheck(match.connectors))}
          />
        ) : undefined
      }
      getRowKey={(match) => match.device.id}
      renderRow={(match) => <DeviceMatchRow match={match} />}
      bottomPadding={bottomPadding}
    />
  );
}

/** The "By cable" mode: the devices that one cable fits. */
export function CableCheck({ cable }: { cable: Cable | undefined }): ReactElement {
  const [isPicking, setIsPicking] = useState(false);

  function selectCable({ id }: Cable): void {
    setIsPicking(false);
    router.setParams({ cableId: id });
  }

  return (
    <>
      {cable ? (
        <CableMatches cable={cable} onPickCable={() => setIsPicking(true)} />
      ) : (
        <EmptyScreenView
          illustration={<CableIllustration />}
          title="What is this one for?"
          message="Choose a cable to see which of your devices it fits."
        >
          <Button label="Choose a cable" onPress={() => setIsPicking(true)} />
        </EmptyScreenView>
      )}
      {isPicking && (
        <CablePickerSheet
          selectedId={cable?.id}
          onSelect={selectCable}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
