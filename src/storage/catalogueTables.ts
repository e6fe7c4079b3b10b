import { sortBy } from "es-toolkit";
import { type Cable, cableSchema } from "@/domain/cable/cable";
import { type CustomConnector, customConnectorSchema } from "@/domain/connector/connector";
import {
  type Device,
  type DeviceRecord,
  deviceRecordSchema,
  joinDevicePorts,
  type Port,
  portSchema,
} from "@/domain/device/device";
import { type Location, locationSchema } from "@/domain/location/location";
import type { StoredSettings } from "@/domain/settings";
import type { SqlDatabase } from "./sqlDatabase";
import { createTable, type Table } from "./table";

/** The operations that the repository needs for one record type. */
export interface RecordTable<Item>
  extends Pick<Table<Item>, "selectRow" | "upsertRows" | "deleteKeys"> {
  selectRows(): Promise<Item[]>;
  deleteRows(): Promise<void>;
}

interface SettingsTable {
  selectSettings(): Promise<StoredSettings>;
  upsertSettings(settings: StoredSettings): Promise<void>;
  deleteRows(): Promise<void>;
}

export interface CatalogueTables {
  cables: RecordTable<Cable>;
  connectors: RecordTable<CustomConnector>;
  devices: RecordTable<Device>;
  locations: RecordTable<Location>;
  settings: SettingsTable;
  /** Holds at most one row. */
  backup: Table<{ id: number; content: string }>;
}

/** Presents the devices and ports tables as one table of devices with their ports. */
function createDeviceTable(database: SqlDatabase): RecordTable<Device> {
  const devices = createTable<DeviceRecord>(database, {
    name: "devices",
    columns: deviceRecordSchema.keyof().options,
  });
  const ports = createTable<Port & { position: number }>(database, {
    name: "ports",
    columns: [...portSchema.keyof().options, "position"],
  });

  async function selectPorts(clause = "", parameters: string[] = []): Promise<Port[]> {
    const rows = sortBy(await ports.selectRows(clause, parameters), ["position"]);
    return rows.map(({ position: _position, ...port }) => port);
  }

  return {
    selectRows: async () => joinDevicePorts(await devices.selectRows(), await selectPorts()),
    async selectRow(id) {
      const record = await devices.selectRow(id);
      return record && { ...record, ports: await selectPorts("WHERE deviceId = ?", [id]) };
    },
    async upsertRows(records) {
      if (records.length === 0) return;
      await devices.upsertRows(records);
      await ports.deleteRows("WHERE deviceId IN (SELECT value FROM json_each(?))", [
        JSON.stringify(records.map((device) => device.id)),
      ]);
      await ports.upsertRows(
        records.flatMap((device) => device.ports.map((port, position) => ({ ...port, position }))),
      );
    },
    deleteKeys: devices.deleteKeys,
    deleteRows: devices.deleteRows,
  };
}

/** Returns undefined for unreadable JSON, which makes that setting fall back to its default. */
function parseSettingValue(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function createSettingsTable(database: SqlDatabase): SettingsTable {
  const table = createTable<{ key: string; value: string }>(database, {
    name: "settings",
    columns: ["key", "value"],
  });
  return {
    async selectSettings() {
      const rows = await table.selectRows();
      return Object.fromEntries(rows.map(({ key, value }) => [key, parseSettingValue(value)]));
    },
    upsertSettings: (settings) =>
      table.upsertRows(
        Object.entries(settings).map(([key, value]) => ({ key, value: JSON.stringify(value) })),
      ),
    deleteRows: table.deleteRows,
  };
}

export function createCatalogueTables(database: SqlDatabase): CatalogueTables {
  return {
    cables: createTable<Cable>(database, {
      name: "cables",
      columns: cableSchema.keyof().options,
      booleanColumns: ["favourite"],
    }),
    connectors: createTable<CustomConnector>(database, {
      name: "connectors",
      columns: customConnectorSchema.keyof().options,
      booleanColumns: ["builtIn"],
    }),
    devices: createDeviceTable(database),
    locations: createTable<Location>(database, {
      name: "locations",
      columns: locationSchema.keyof().options,
    }),
    settings: createSettingsTable(database),
    backup: createTable(database, { name: "backup", columns: ["id", "content"] }),
  };
}
