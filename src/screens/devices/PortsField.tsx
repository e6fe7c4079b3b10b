import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Chip, ChipWrap } from "@/components/controls/Chip";
import { IconButton } from "@/components/controls/IconButton";
import { useChangeAnnouncement } from "@/components/controls/useAnnouncement";
import { Field } from "@/components/form/Field";
import { RowCard } from "@/components/list/Card";
import { Tile } from "@/components/list/Tile";
import { useLookups } from "@/data/lookups";
import {
  addPort,
  countPorts,
  type DeviceKind,
  hasPort,
  MAX_PORT_COUNT,
  type PortFields,
  removePort,
} from "@/domain/device/device";
import { formatCount, formatInteger } from "@/domain/format";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { ConnectorPickerSheet } from "@/entities/connector/ConnectorPickerSheet";
import { DEVICE_KIND_DISPLAY } from "@/entities/device/deviceKinds";
import { cornerRadius, palette, spacing } from "@/theme/tokens";

interface PortRowProps {
  port: PortFields;
  onAdd: () => void;
  onRemove: () => void;
}

function PortRow({ port, onAdd, onRemove }: PortRowProps): ReactElement {
  const { label } = useLookups().registry.getConnector(port.connector);
  const isLastPort = port.count === 1;
  const isAtLimit = port.count === MAX_PORT_COUNT;
  const countText = formatCount(port.count, `${label} port`);
  useChangeAnnouncement(countText, port.count);
  return (
    <View style={styles.row}>
      <Tile>
        <ConnectorGlyph connectorKey={port.connector} size={32} />
      </Tile>
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          variant="plain"
          icon={isLastPort ? "trash-outline" : "remove"}
          label={isLastPort ? `Remove ${label}` : `One fewer ${label}`}
          // At two ports, the next press would reach the Remove button.
          isRepeatable={port.count > 2}
          onPress={onRemove}
        />
        <AppText variant="rowTitle" align="center" aria-label={countText} style={styles.count}>
          {formatInteger(port.count)}
        </AppText>
        <IconButton
          variant="plain"
          icon="add"
          label={`One more ${label}`}
          tone={isAtLimit ? "muted" : "primary"}
          disabled={isAtLimit}
          isRepeatable
          onPress={onAdd}
        />
      </View>
    </View>
  );
}

interface PortsFieldProps {
  kind: DeviceKind | null;
  ports: PortFields[];
  onChange: (ports: PortFields[]) => void;
}

export function PortsField({ kind, ports, onChange }: PortsFieldProps): ReactElement {
  const { registry } = useLookups();
  const [isPicking, setIsPicking] = useState(false);
  const suggestedKeys = DEVICE_KIND_DISPLAY[kind ?? "other"].suggestedPorts.filter(
    (key) => !hasPort(ports, key),
  );

  return (
    <Field
      label="Ports"
      hint={ports.length > 0 ? formatCount(countPorts(ports), "port") : "Tap the ones it has"}
    >
      {ports.length > 0 && (
        <RowCard>
          {ports.map((port) => (
            <PortRow
              key={port.connector}
              port={port}
              onAdd={() => onChange(addPort(ports, port.connector))}
              onRemove={() => onChange(removePort(ports, port.connector))}
            />
          ))}
        </RowCard>
      )}
      <ChipWrap>
        {suggestedKeys.map((key) => {
          const { label } = registry.getConnector(key);
          return (
            <Chip
              key={key}
              text={`+ ${label}`}
              label={`Add ${label} port`}
              onPress={() => onChange(addPort(ports, key))}
            />
          );
        })}
        <Chip text="+ Add port" label="Add port" isSelected onPress={() => setIsPicking(true)} />
      </ChipWrap>
      {isPicking && (
        <ConnectorPickerSheet
          title="Add port"
          target="port"
          onClose={() => setIsPicking(false)}
          onSelect={(key) => {
            onChange(addPort(ports, key));
            setIsPicking(false);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.sm },
  label: { flex: 1 },
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.surfaceRaised,
  },
  count: { minWidth: spacing.lg + spacing.xs },
});
