import { type ReactElement, useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { navigateBack } from "@/components/navigation";
import { ScreenFooter, StackScreen } from "@/components/Screen";
import { ScreenHeading } from "@/components/ScreenHeading";
import { ScrollContent } from "@/components/ScrollContent";
import { SectionedList } from "@/components/SectionedList";
import { useRouteParam } from "@/components/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { filterCables } from "@/domain/cableFilters";
import { formatCount } from "@/domain/format";
import { type Location, UNASSIGNED_LABEL } from "@/domain/location";
import { findRecord, UNASSIGNED_ID } from "@/domain/record";
import { DeleteLocationDialog } from "@/locations/DeleteLocationDialog";
import { LocationEditorSheet } from "@/locations/LocationEditorSheet";
import { describeLocation, getLocationIcon } from "@/locations/locationKinds";
import { openCableForm } from "./cableNavigation";
import { StarredCableRow } from "./StarredCableRow";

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
      {overlay === "delete" && (
        <DeleteLocationDialog location={location} onDeleted={navigateBack} onClose={closeOverlay} />
      )}
    </>
  );
}

/** Lists the active cables in `location`, or the unassigned ones when it is undefined. */
function LocationCables({ location }: { location: Location | undefined }): ReactElement {
  const { cables } = useCatalogue();
  const lookups = useLookups();
  const locationId = location?.id ?? null;
  const rows = useMemo(
    () => filterCables(cables, "active", { locationIds: [locationId] }, lookups),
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
  if (!location && id !== UNASSIGNED_ID) return <NotFoundScreen subject="Location" />;
  return <LocationCables location={location} />;
}
