import { type ReactElement, useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { SectionedList } from "@/components/list/SectionedList";
import { EmptyView } from "@/components/screen/EmptyView";
import { navigateBack } from "@/components/screen/navigation";
import { RecordScreen } from "@/components/screen/RecordScreen";
import { ScreenFooter, StackScreen } from "@/components/screen/Screen";
import { ScreenHeading } from "@/components/screen/ScreenHeading";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { filterCables } from "@/domain/cable/cableFilters";
import { sortCables } from "@/domain/cable/cableSort";
import { formatCount } from "@/domain/format";
import { type Location, UNASSIGNED_LABEL } from "@/domain/location/location";
import { findRecord, UNASSIGNED_ID } from "@/domain/record";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { StarredCableRow } from "@/entities/cable/StarredCableRow";
import { describeLocation, getLocationIcon } from "@/entities/location/locationKinds";
import { DeleteLocationDialog } from "./DeleteLocationDialog";
import { LocationEditorSheet } from "./LocationEditorSheet";

function LocationActions({ location }: { location: Location }): ReactElement {
  const [overlay, setOverlay] = useState<"edit" | "delete" | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete location"
        onPress={() => setOverlay("delete")}
      />
      <IconButton icon="create-outline" label="Edit location" onPress={() => setOverlay("edit")} />
      {overlay === "edit" && <LocationEditorSheet location={location} onClose={closeOverlay} />}
      {overlay === "delete" && <DeleteLocationDialog location={location} onClose={closeOverlay} />}
    </>
  );
}

/** Lists the active cables in `location`, or the unassigned ones when it is undefined. */
function LocationCables({ location }: { location: Location | undefined }): ReactElement {
  const { cables } = useCatalogue();
  const lookups = useLookups();
  const locationId = location?.id ?? null;
  const rows = useMemo(
    () =>
      sortCables(filterCables(cables, "active", { locationIds: [locationId] }, lookups), "name"),
    [cables, locationId, lookups],
  );
  const sections = useMemo(() => [{ key: "cables", rows }], [rows]);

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
  const addButton = (
    <Button
      label="Add cable"
      icon="add"
      onPress={() => openCableForm(location && { locationId: location.id })}
    />
  );

  return (
    <StackScreen actions={location && <LocationActions location={location} />}>
      {rows.length > 0 ? (
        <>
          <SectionedList
            sections={sections}
            header={heading}
            getRowKey={(cable) => cable.id}
            renderRow={(cable) => <StarredCableRow cable={cable} />}
          />
          <ScreenFooter>{addButton}</ScreenFooter>
        </>
      ) : (
        <ScrollContent>
          {heading}
          {location ? (
            <EmptyView
              illustration={getLocationIcon(location)}
              title="Nothing here yet"
              message="Add a cable here, or open one you already have and tap Move."
            >
              {addButton}
            </EmptyView>
          ) : (
            <EmptyView
              illustration="checkmark-done-outline"
              title="All put away"
              message="Every cable you use has a location."
            >
              <Button variant="secondary" label="Go back" onPress={navigateBack} />
            </EmptyView>
          )}
        </ScrollContent>
      )}
    </StackScreen>
  );
}

export function LocationCablesScreen(): ReactElement {
  const id = useRouteParam("id");
  const location = findRecord(useLookups().locations, id);
  if (id === UNASSIGNED_ID) return <LocationCables location={undefined} />;
  return (
    <RecordScreen
      subject="Location"
      record={location}
      renderRecord={(record) => <LocationCables location={record} />}
    />
  );
}
