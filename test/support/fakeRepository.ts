import type { CatalogueRepository } from "@/data/repository";
import { StorageError, type StorageErrorCode } from "@/data/storageError";
import { type CatalogueSnapshot, EMPTY_SNAPSHOT } from "@/domain/catalogue";
import type { CatalogueChanges } from "@/domain/catalogueChanges";
import { CUSTOM_KEY_PREFIX } from "@/domain/connector/connector";

function getKey(record) {
  return record.id ?? record.key;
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

function applyTableChanges(records, { saved = [], deletedKeys = [] } = {}) {
  const recordsByKey = new Map([...records, ...saved].map((record) => [getKey(record), record]));
  for (const key of deletedKeys) recordsByKey.delete(key);
  return [...recordsByKey.values()];
}

function applySnapshotChanges(snapshot: CatalogueSnapshot, changes: CatalogueChanges) {
  const clearReference = (field) => (record) =>
    changes.locations?.deletedKeys?.includes(record[field]) ? { ...record, [field]: null } : record;
  return {
    cables: applyTableChanges(snapshot.cables, changes.cables).map(clearReference("locationId")),
    connectors: applyTableChanges(snapshot.connectors, changes.connectors),
    devices: applyTableChanges(snapshot.devices, changes.devices),
    locations: applyTableChanges(snapshot.locations, changes.locations).map(
      clearReference("parentId"),
    ),
    settings: { ...snapshot.settings, ...changes.settings },
  };
}

/** An in-memory `CatalogueRepository` that can be told to fail or to pause its next write. */
export function createFakeRepository(initialSnapshot: CatalogueSnapshot = EMPTY_SNAPSHOT) {
  let state = { snapshot: initialSnapshot, backup: undefined };
  let interceptWrite: (() => Promise<void>) | undefined;

  async function commitState(createState) {
    const intercept = interceptWrite;
    interceptWrite = undefined;
    await intercept?.();

    const nextState = createState();
    const danglingKeys = findDanglingReferences(nextState.snapshot);
    if (danglingKeys.length > 0)
      throw new StorageError("constraint", `Dangling references: ${danglingKeys}`);
    state = nextState;
  }

  const applyChanges = (changes) =>
    commitState(() => ({ ...state, snapshot: applySnapshotChanges(state.snapshot, changes) }));

  function createStore(table) {
    return {
      list: async () => [...state.snapshot[table]],
      get: async (key) => state.snapshot[table].find((record) => getKey(record) === key) ?? null,
      save: (record) => applyChanges({ [table]: { saved: [record] } }),
      delete: (key) => applyChanges({ [table]: { deletedKeys: [key] } }),
    };
  }

  const repository: CatalogueRepository = {
    cables: createStore("cables"),
    connectors: createStore("connectors"),
    devices: createStore("devices"),
    locations: createStore("locations"),
    settings: {
      get: async () => state.snapshot.settings,
      save: (settings) => applyChanges({ settings }),
    },
    applyChanges,
    exportAll: async () => state.snapshot,
    importAll: (snapshot, backup) => commitState(() => ({ snapshot, backup })),
    getBackup: async () => state.backup,
    hasBackup: async () => state.backup !== undefined,
    eraseAll: () => commitState(() => ({ snapshot: EMPTY_SNAPSHOT })),
  };

  return {
    ...repository,
    getSnapshot: () => state.snapshot,
    failNextWrite(code: StorageErrorCode = "unknown") {
      interceptWrite = () => Promise.reject(new StorageError(code, "failNextWrite was called"));
    },
    /** Returns the function that lets the write proceed. */
    pauseNextWrite() {
      let resumeWrite: () => void;
      const resumption = new Promise<void>((resolve) => {
        resumeWrite = resolve;
      });
      interceptWrite = () => resumption;
      return resumeWrite;
    },
  };
}
