import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";
import type { Catalogue } from "@/domain/catalogue";
import { type ConnectorRegistry, getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { UnitSystem } from "@/domain/length/length";
import type { Location } from "@/domain/location/location";

/** What a row needs to display its record. A write to a cable leaves this value unchanged. */
export interface Lookups {
  registry: ConnectorRegistry;
  locations: readonly Location[];
  unitSystem: UnitSystem;
}

const LookupsContext = createContext<Lookups | null>(null);

interface LookupsProviderProps {
  catalogue: Catalogue;
  children: ReactNode;
}

export function LookupsProvider({ catalogue, children }: LookupsProviderProps): ReactElement {
  const { connectors, locations, settings } = catalogue;
  const lookups = useMemo(
    () => ({ registry: getConnectorRegistry(connectors), locations, unitSystem: settings.unit }),
    [connectors, locations, settings.unit],
  );
  return <LookupsContext value={lookups}>{children}</LookupsContext>;
}

export function useLookups(): Lookups {
  const lookups = useContext(LookupsContext);
  if (!lookups) throw new Error("useLookups requires a LookupsProvider");
  return lookups;
}
