import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";
import type { Catalogue } from "@/domain/catalogue";
import { type ConnectorRegistry, getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { UnitSystem } from "@/domain/length/length";
import type { Location } from "@/domain/location/location";
import { type CableSearch, createCableSearch } from "@/domain/search/cableSearch";

/** What a row needs to display its record. A write to a cable leaves this value unchanged. */
export interface Lookups {
  registry: ConnectorRegistry;
  locations: readonly Location[];
  unitSystem: UnitSystem;
  /** Keeps the search text of each cable until a connector or a location changes. */
  cableSearch: CableSearch;
}

const LookupsContext = createContext<Lookups | null>(null);

interface LookupsProviderProps {
  catalogue: Catalogue;
  children: ReactNode;
}

export function LookupsProvider({ catalogue, children }: LookupsProviderProps): ReactElement {
  const { connectors, locations, settings } = catalogue;
  const lookups = useMemo(() => {
    const registry = getConnectorRegistry(connectors);
    return {
      registry,
      locations,
      unitSystem: settings.unit,
      cableSearch: createCableSearch(registry, locations),
    };
  }, [connectors, locations, settings.unit]);
  return <LookupsContext value={lookups}>{children}</LookupsContext>;
}

export function useLookups(): Lookups {
  const lookups = useContext(LookupsContext);
  if (!lookups) throw new Error("useLookups requires a LookupsProvider");
  return lookups;
}
