import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { RowCard } from "@/components/list/Card";
import { SectionHeader } from "@/components/list/SectionHeader";
import { MissingNotice } from "@/components/screen/Note";
import { useOpenScreen } from "@/components/screen/navigation";
import type { Cable } from "@/domain/cable/cable";
import { findCompatibleDevices } from "@/domain/compatibility/compatibility";
import { needsPowerCheck } from "@/domain/compatibility/pairWarnings";
import type { Device } from "@/domain/device/device";
import { formatCount } from "@/domain/format";
import { DeviceMatchRow } from "@/entities/compatibility/DeviceMatchRow";
import { FitFootnote } from "@/entities/compatibility/FitFootnote";
import { UnmatchedEndNotices } from "@/entities/compatibility/UnmatchedEndNotices";
import { openDeviceForm } from "@/entities/device/deviceNavigation";

// Keeps the details within reach. The compatibility check lists all devices.
const MAX_DEVICE_COUNT = 6;

export function FitsSection({
  cable,
  devices,
}: {
  cable: Cable;
  devices: readonly Device[];
}): ReactElement {
  const openScreen = useOpenScreen();
  const matches = findCompatibleDevices(cable, devices);
  if (devices.length === 0) {
    return (
      <View>
        <SectionHeader title="Fits" />
        <MissingNotice
          text="No devices yet"
          action={<TextButton text="Add device" onPress={openDeviceForm} />}
        />
      </View>
    );
  }

  const openAllMatches = (): void => openScreen("compatibility", { cableId: cable.id });
  return (
    <View>
      <SectionHeader
        title="Fits"
        detail={formatCount(matches.length, "device")}
        trailing={
          matches.length > MAX_DEVICE_COUNT && (
            <TextButton text="See all" label="See all devices" onPress={openAllMatches} />
          )
        }
      />
      <UnmatchedEndNotices cable={cable} matches={matches} />
      {matches.length === 0 ? (
        <Button variant="secondary" icon="add" label="Add device" onPress={openDeviceForm} />
      ) : (
        <>
          <RowCard>
            {matches.slice(0, MAX_DEVICE_COUNT).map((match) => (
              <DeviceMatchRow key={match.device.id} match={match} />
            ))}
          </RowCard>
          <FitFootnote
            hasPowerWarning={matches.some((match) => needsPowerCheck(match.connectors))}
          />
        </>
      )}
    </View>
  );
}
