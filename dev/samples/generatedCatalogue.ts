import { CONDITIONS, RETIRE_REASONS } from "@/domain/cable/cable";
import type { CatalogueSnapshot } from "@/domain/catalogue";
import { CONNECTION_RULES } from "@/domain/compatibility/connectionRules";
import { BUILT_IN_CONNECTORS } from "@/domain/connector/builtInConnectors";
import type { ConnectorPair } from "@/domain/connector/connector";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { DEVICE_KINDS } from "@/domain/device/device";
import { CABLE_COLOURS } from "@/theme/cableColours";
import { createSampleCable, createSampleDevice, createSampleLocation } from "./sampleRecords";

const WORDS = `desk charger spare travel studio monitor braided short long stage rack patch guitar
  kitchen office camera adapter fast backup mixer câble télé größe añejo Dad's зарядка кабель
  ноутбук καλώδιο φορτιστής 充電 ケーブル 数据线 케이블 كابل شاحن כבל केबल`.split(/\s+/);

// Half of a real collection is a few kinds of cable, which makes a few result groups very large.
const FREQUENT_PAIRS: readonly ConnectorPair[] = [
  ["usb-c", "usb-c"],
  ["usb-a", "usb-c"],
  ["hdmi", "hdmi"],
  ["rj45", "rj45"],
  ["iec-c13", "mains-uk"],
];
const OTHER_PAIRS = CONNECTION_RULES.flatMap(({ source, target }) =>
  source.ends.flatMap((endA) => target.ends.map((endB): ConnectorPair => [endA, endB])),
);
const ADAPTER_PAIRS = BUILT_IN_CONNECTORS.filter((connector) => connector.accepts).map(
  ({ key }): ConnectorPair => ["usb-c", key],
);
const FREQUENT_PORTS = { "usb-c": 2, "usb-a": 2, hdmi: 1 };
const LOCATIONS_PER_ROOM = 10;

/** A linear congruential generator of numbers in [0, 1). */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Generates the same valid catalogue for the same `cableCount` and `seed`. */
export function generateCatalogue(cableCount: number, seed = 1): CatalogueSnapshot {
  const getRandom = createRandom(seed);
  const getInteger = (limit: number): number => Math.floor(getRandom() * limit);
  const pickItem = <Item>(items: readonly Item[]): Item => items[getInteger(items.length)] as Item;
  const pickWords = (count: number): string =>
    Array.from({ length: count }, () => pickItem(WORDS)).join(" ");
  const registry = getConnectorRegistry([]);
  const rarePairs = [...OTHER_PAIRS, ...ADAPTER_PAIRS];

  const locations = Array.from({ length: Math.min(300, Math.ceil(cableCount / 5)) }, (_, index) => {
    const roomIndex = index - (index % LOCATIONS_PER_ROOM);
    return index === roomIndex
      ? createSampleLocation(`location-${index}`, `Room ${index / LOCATIONS_PER_ROOM + 1}`, "room")
      : createSampleLocation(`location-${index}`, `Box ${index}`, "box", `location-${roomIndex}`);
  });

  const devices = Array.from({ length: Math.min(200, Math.ceil(cableCount / 5)) }, (_, index) => {
    const [firstPort, secondPort] = pickItem(OTHER_PAIRS);
    const portCounts = { ...(index % 4 < 2 && FREQUENT_PORTS), [firstPort]: 1, [secondPort]: 1 };
    const kind = DEVICE_KINDS[index % DEVICE_KINDS.length] ?? "other";
    return createSampleDevice(`device-${index}`, `Device ${index + 1}`, kind, portCounts);
  });

  const cables = Array.from({ length: cableCount }, (_, index) => {
    const [endA, endB] = pickItem(getRandom() < 0.5 ? FREQUENT_PAIRS : rarePairs);
    const sample = {
      endA,
      endB,
      name: getRandom() < 0.7 ? `${pickWords(2)} ${getInteger(500)}` : "",
      lengthCm: getRandom() < 0.2 ? null : 10 * (1 + getInteger(50)),
      colour: pickItem(CABLE_COLOURS).name,
      purpose: pickWords(getInteger(4)),
      notes: getRandom() < 0.4 ? pickWords(getInteger(30)) : "",
      condition: pickItem(CONDITIONS),
      locationId: getRandom() < 0.9 ? pickItem(locations).id : null,
      favourite: getRandom() < 0.1,
      retiredReason: getRandom() < 0.08 ? pickItem(RETIRE_REASONS) : null,
    };
    return createSampleCable(`cable-${index}`, getInteger(20_000), sample, registry);
  });

  return { cables, connectors: [], devices, locations, settings: { unit: "metric" } };
}
