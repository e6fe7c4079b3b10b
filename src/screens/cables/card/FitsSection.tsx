import type { ReactElement } from "react";
import { View } from "react-native";
import { TextButton } from "@/components/controls/TextButton";
import { RowCard } from "@/components/list/Card";
import { SectionHeader } from "@/components/list/SectionHeader";
import { MissingNotice } from "@/components/screen/Note";
import { useOpenScreen } from "@/components/screen/navigation";
import type { Cable } from "@/domain/cable/cable";
import { findCompatibleDevices, needsPowerCheck } from "@/domain/compatibility/compatibility";
import type { Device } from "@/domain/device/device";
import { formatCount } from "@/domain/format";
import { DeviceMatchRow } from "@/entities/compatibility/DeviceMatchRow";
import { FitFootnote } from "@/entities/compatibility/FitFootnote";
import { openDeviceForm } from "@/entities/device/deviceNavigation";

// Keeps the location and notes within reach. The compatibility check lists all devices.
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
  if (matches.length === 0) {
    return (
      <View>
        <SectionHeader title="Fits" />
        <MissingNotice
          text={devices.length === 0 ? "No devices yet" : "None of your devices"}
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
      <RowCard>
        {matches.slice(0, MAX_DEVICE_COUNT).map((match) => (
          <DeviceMatchRow key={match.device.id} match={match} />
        ))}
      </RowCard>
      <FitFootnote hasPowerWarning={matches.some((match) => needsPowerCheck(match.connectors))} />
    </View>
  );
}
