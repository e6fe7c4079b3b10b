import { type ReactElement, useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { type ListSection, SectionedList } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { RecordScreen } from "@/components/screen/RecordScreen";
import { StackScreen } from "@/components/screen/Screen";
import { ScreenFooter } from "@/components/screen/ScreenFooter";
import { ScreenHeading } from "@/components/screen/ScreenHeading";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { type Cable, isActiveCable } from "@/domain/cable/cable";
import { filterCables } from "@/domain/cable/cableFilters";
import { sortCables } from "@/domain/cable/cableSort";
import { formatCount } from "@/domain/format";
import {
  countCablesByLocation,
  findContainers,
  type Location,
  UNASSIGNED_LABEL,
} from "@/domain/location/location";
import { findRecord, UNASSIGNED_ID } from "@/domain/record";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { SelectableCableRow } from "@/entities/cable/selection/SelectableCableRow";
import { SelectionFooter } from "@/entities/cable/selection/SelectionFooter";
import { SelectButton, SelectionHeader } from "@/entities/cable/selection/SelectionHeader";
import { useCableSelection } from "@/entities/cable/selection/useCableSelection";
import { LocationRow } from "@/entities/location/LocationRow";
import { describeLocation, getLocationIcon } from "@/entities/location/locationKinds";
import { useOpenLocation } from "@/entities/location/locationNavigation";
import { EmptyLocationView } from "./EmptyLocationView";
import { LocationActions } from "./LocationActions";
import { MoveHereSheet } from "./MoveHereSheet";

/** Lists what is in `location`, or the unassigned cables when it is undefined. */
function LocationContents({ location }: { location: Location | undefined }): ReactElement {
  const { cables } = useCatalogue();
  const lookups = useLookups();
  const openLocation = useOpenLocation();
  const [isMovingHere, setIsMovingHere] = useState(false);
  const locationId = location?.id ?? null;

  const rows = useMemo(
    () =>
      sortCables(filterCables(cables, "active", { locationIds: [locationId] }, lookups), "name"),
    [cables, locationId, lookups],
  );
  const selection = useCableSelection(rows);
  const { selectedIds, toggleCable } = selection;
  const hasRows = rows.length > 0;
  const containers = location ? findContainers(lookups.locations, location.id) : [];
  const cableCounts = countCablesByLocation(rows, []);

  const countText = formatCount(rows.length, "cable");
  const heading = (
    <ScreenHeading
      icon={getLocationIcon(location)}
      title={location?.name ?? UNASSIGNED_LABEL}
      subtitle={
        location
          ? `${describeLocation(location, lookups.locations)} · ${countText}`
          : `${countText} with no location`
      }
    />
  );
  const sections: ListSection<Location | Cable>[] = [
    { key: "containers", rows: containers },
    {
      key: "cables",
      header: containers.length > 0 && hasRows ? <SectionHeader title="Cables" /> : undefined,
      rows,
    },
  ];

  function renderRow(row: Location | Cable): ReactElement {
    return "endA" in row ? (
      <SelectableCableRow cable={row} isChecked={selectedIds?.has(row.id)} onToggle={toggleCable} />
    ) : (
      <LocationRow
        locationId={row.id}
        cableCount={cableCounts.get(row.id) ?? 0}
        isIndented={false}
        onPress={() => {
          selection.stopSelecting();
          openLocation(row.id);
        }}
      />
    );
  }

  return (
    <StackScreen
      actions={
        <>
          {hasRows && <SelectButton selection={selection} />}
          {location && <LocationActions location={location} />}
        </>
      }
      header={selectedIds && <SelectionHeader selection={selection} />}
    >
      <SectionedList
        sections={sections}
        header={heading}
        footer={
          hasRows ? undefined : (
            <EmptyLocationView
              location={location}
              onMoveHere={cables.some(isActiveCable) ? () => setIsMovingHere(true) : undefined}
            />
          )
        }
        getRowKey={(row) => row.id}
        renderRow={renderRow}
      />
      {selectedIds && <SelectionFooter selection={selection} status="active" />}
      {!selectedIds && hasRows && (
        <ScreenFooter>
          <Button
            label="Add cable"
            icon="add"
            onPress={() => openCableForm(location && { locationId: location.id })}
          />
        </ScreenFooter>
      )}
      {isMovingHere && location && (
        <MoveHereSheet location={location} onClose={() => setIsMovingHere(false)} />
      )}
    </StackScreen>
  );
}

export function LocationScreen(): ReactElement {
  const id = useRouteParam("id");
  const location = findRecord(useLookups().locations, id);
  if (id === UNASSIGNED_ID) return <LocationContents location={undefined} />;
  return (
    <RecordScreen
      subject="Location"
      record={location}
      renderRecord={(record) => <LocationContents location={record} />}
    />
  );
}
