import type { CatalogueRepository } from "@/data/repository";
import { StorageError, type StorageErrorCode } from "@/data/storageError";
import { type CatalogueSnapshot, EMPTY_SNAPSHOT } from "@/domain/catalogue";
import { CUSTOM_KEY_PREFIX } from "@/domain/connector/connector";

type Table = "cables" | "connectors" | "devices" | "locations";

function getKey(record) {
  return record.id ?? record.key;
}

function upsertRecords(records, changedRecords) {
  return [
    ...new Map([...records, ...changedRecords].map((record) => [getKey(record), record])).values(),
  ];
}

/** Returns the location ids and custom connector keys that are referred to but do not exist. */
export function findDanglingReferences({
  cables,
  connectors,
  devices,
  locations,
}: CatalogueSnapshot) {
  const existingKeys = new Set([...connectors, ...locations].map(getKey));
  const connectorKeys = [
    ...cables.flatMap((cable) => [cable.endA, cable.endB]),
    ...devices.flatMap((device) => device.ports.map((port) => port.connector)),
  ];
  return [
    ...connectorKeys.filter((key) => key.startsWith(CUSTOM_KEY_PREFIX)),
    ...cables.map((cable) => cable.locationId),
    ...locations.map((location) => location.parentId),
  ].filter((key) => key !== null && !existingKeys.has(key));
}

/** An in-memory `CatalogueRepository` that can be told to fail its next write. */
export function createFakeRepository(initialSnapshot: CatalogueSnapshot = EMPTY_SNAPSHOT) {
  let state = initialSnapshot;
  let nextFailureCode: StorageErrorCode | null = null;

  async function commitChanges(changes: Partial<CatalogueSnapshot>) {
    const failureCode = nextFailureCode;
    nextFailureCode = null;
    if (failureCode) throw new StorageError(failureCode, "failNextWrite was called");

    const nextState = { ...state, ...changes };
    const danglingKeys = findDanglingReferences(nextState);
    if (danglingKeys.length > 0)
      throw new StorageError("constraint", `Dangling references: ${danglingKeys}`);
    state = nextState;
  }

  function omitRecord(table: Table, key: string) {
    return state[table].filter((record) => getKey(record) !== key);
  }

  function createStore(table: Table) {
    return {
      list: async () => [...state[table]],
      get: async (key) => state[table].find((record) => getKey(record) === key) ?? null,
      save: (record) => commitChanges({ [table]: upsertRecords(state[table], [record]) }),
      delete: (key) => commitChanges({ [table]: omitRecord(table, key) }),
    };
  }

  const repository: CatalogueRepository = {
    cables: createStore("cables"),
    connectors: {
      ...createStore("connectors"),
      save: (connector, changedCables = []) =>
        commitChanges({
          connectors: upsertRecords(state.connectors, [connector]),
          cables: upsertRecords(state.cables, changedCables),
        }),
    },
    devices: createStore("devices"),
    locations: {
      ...createStore("locations"),
      delete: (id) =>
        commitChanges({
          cables: state.cables.map((cable) =>
            cable.locationId === id ? { ...cable, locationId: null } : cable,
          ),
          locations: omitRecord("locations", id).map((location) =>
            location.parentId === id ? { ...location, parentId: null } : location,
          ),
        }),
    },
    settings: {
      get: async () => state.settings,
      save: (changes) => commitChanges({ settings: { ...state.settings, ...changes } }),
    },
    exportAll: async () => state,
    importAll: commitChanges,
    eraseAll: () => commitChanges(EMPTY_SNAPSHOT),
  };

  return {
    ...repository,
    getSnapshot: () => state,
    failNextWrite(code: StorageErrorCode = "unknown") {
      nextFailureCode = code;
    },
  };
}
