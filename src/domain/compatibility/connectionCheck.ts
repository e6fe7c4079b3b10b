import { uniq } from "es-toolkit";
import type { Cable } from "@/domain/cable/cable";
import type { ConnectorPair } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { type AdapterRoute, findAdapterRoutes } from "./adapterRoutes";
import { getCableEndIndex } from "./cableEndIndex";
import { PURPOSES, type Purpose } from "./connectionRules";
import { countWorkingCables, type FitGroup } from "./fitRows";
import { listPortPairs } from "./portPairs";
import type { DevicePair } from "./ruleMatching";

const MAX_ROUTE_COUNT = 3;
const MAX_SUGGESTION_COUNT = 3;

/** A working cable, an adapter route, only faulty cables, or no cable. */
export type PurposeStatus = "direct" | "route" | "faulty" | "none";

export interface PurposeResult {
  purpose: Purpose;
  status: PurposeStatus;
  groups: FitGroup[];
  routes: AdapterRoute[];
  suggestions: ConnectorPair[];
}

export interface ConnectionCheck {
  /** The purposes to show. The first is the main purpose, which gives the verdict. */
  purposes: PurposeResult[];
  /** The cables that fit both devices but serve no purpose between them. */
  alsoFits: FitGroup[];
}

export function isServed({ status }: PurposeResult): boolean {
  return status === "direct" || status === "route";
}

function getStatus(groups: readonly FitGroup[], routes: readonly AdapterRoute[]): PurposeStatus {
  if (countWorkingCables(groups) > 0) return "direct";
  if (routes.length > 0) return "route";
  return groups.length > 0 ? "faulty" : "none";
}

function orderPurposes(devices: DevicePair): readonly Purpose[] {
  return devices.some(({ kind }) => kind === "audio") ? uniq(["sound", ...PURPOSES]) : PURPOSES;
}

/** Returns what the user owns, and could get, to connect `devices`. */
export function checkConnection(
  cables: readonly Cable[],
  devices: DevicePair,
  registry: ConnectorRegistry,
): ConnectionCheck {
  const index = getCableEndIndex(cables);
  const portPairs = listPortPairs(devices, registry);
  const allRoutes = findAdapterRoutes(index, devices, registry);

  function findGroups(purpose: Purpose | undefined): FitGroup[] {
    return portPairs
      .filter((portPair) => portPair.purpose === purpose)
      .flatMap(({ pair }) => {
        const pairCables = index.get(pair[0])?.get(pair[1]);
        return pairCables ? { pair, ...pairCables } : [];
      });
  }

  function checkPurpose(purpose: Purpose): PurposeResult {
    const groups = findGroups(purpose);
    const routes = allRoutes.filter((route) => route.purpose === purpose).slice(0, MAX_ROUTE_COUNT);
    const status = getStatus(groups, routes);
    const suggestions = portPairs
      .filter((portPair) => portPair.purpose === purpose && portPair.isSuggested)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ pair }) => pair);
    return { purpose, status, groups, routes: status === "route" ? routes : [], suggestions };
  }

  const hasContent = (result: PurposeResult): boolean =>
    result.status !== "none" || result.suggestions.length > 0;
  const results = orderPurposes(devices).map(checkPurpose).filter(hasContent);
  const isAnyServed = results.some(isServed);

  // Once something serves, only the main purpose still says what to get.
  const purposes = results.map((result, resultIndex) =>
    isServed(result) || (isAnyServed && resultIndex > 0) ? { ...result, suggestions: [] } : result,
  );
  return { purposes: purposes.filter(hasContent), alsoFits: findGroups(undefined) };
}
