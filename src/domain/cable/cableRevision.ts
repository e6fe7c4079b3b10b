import { isEqual } from "es-toolkit";
import type { Catalogue } from "@/domain/catalogue";
import type { CatalogueChanges } from "@/domain/catalogueChanges";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { getLocation } from "@/domain/location/location";
import type { Cable } from "./cable";

/** One cable before and after a write. It is absent before its creation and after its deletion. */
export interface CableRevision {
  id: string;
  before?: Cable;
  after?: Cable;
}

export function createRevisionChanges(revisions: readonly CableRevision[]): CatalogueChanges {
  return {
    cables: {
      saved: revisions.flatMap(({ after }) => after ?? []),
      deletedKeys: revisions.filter(({ after }) => !after).map(({ id }) => id),
    },
  };
}

/** Reports whether the location and both connectors of `cable` exist in `catalogue`. */
export function hasValidReferences(cable: Cable, catalogue: Catalogue): boolean {
  const registry = getConnectorRegistry(catalogue.connectors);
  return (
    registry.hasConnector(cable.endA) &&
    registry.hasConnector(cable.endB) &&
    (cable.locationId === null || getLocation(catalogue.locations, cable.locationId) !== undefined)
  );
}

/**
 * Returns the revisions that undo `revisions`. It omits a cable that has changed since, and one
 * whose earlier location or connector has been deleted. Opening a cable's card is not a change.
 */
export function invertRevisions(
  revisions: readonly CableRevision[],
  catalogue: Catalogue,
): CableRevision[] {
  const cablesById = new Map(catalogue.cables.map((cable) => [cable.id, cable]));

  return revisions.flatMap(({ id, before, after }) => {
    const current = cablesById.get(id);
    const copyViewTime = (cable: Cable | undefined): Cable | undefined =>
      cable && current ? { ...cable, lastViewedAt: current.lastViewedAt } : cable;

    if (!isEqual(copyViewTime(after), current)) return [];
    if (before && !hasValidReferences(before, catalogue)) return [];
    return { id, before: current, after: copyViewTime(before) };
  });
}
