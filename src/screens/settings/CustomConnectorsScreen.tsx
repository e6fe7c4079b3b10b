import { type ReactElement, useState } from "react";
import { Button } from "@/components/controls/Button";
import { ListRow } from "@/components/list/ListRow";
import { SectionedList } from "@/components/list/SectionedList";
import { Tile } from "@/components/list/Tile";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { StackScreen } from "@/components/screen/Screen";
import { ScreenFooter } from "@/components/screen/ScreenFooter";
import { useCatalogue } from "@/data/catalogueQuery";
import { CONNECTOR_FAMILY_LABELS, type CustomConnector } from "@/domain/connector/connector";
import { countConnectorUsage } from "@/domain/connector/connectorUsage";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { ConnectorEditorSheet } from "./ConnectorEditorSheet";
import { formatUsage } from "./formatUsage";

export function CustomConnectorsScreen(): ReactElement {
  const { connectors, cables, devices } = useCatalogue();
  const [editor, setEditor] = useState<{ connector?: CustomConnector } | null>(null);
  const usageByKey = countConnectorUsage({ cables, devices });
  const sections = [{ key: "connectors", rows: connectors }];

  function renderRow(connector: CustomConnector): ReactElement {
    const usage = usageByKey.get(connector.key);
    const subtitle = `${CONNECTOR_FAMILY_LABELS[connector.family]} · ${usage ? formatUsage(usage) : "Not in use"}`;
    return (
      <ListRow
        title={connector.label}
        subtitle={subtitle}
        label={`${connector.label}, ${subtitle}`}
        leading={
          <Tile>
            <ConnectorGlyph connectorKey={connector.key} size={28} />
          </Tile>
        }
        onPress={() => setEditor({ connector })}
      />
    );
  }

  const addButton = <Button label="Add connector" icon="add" onPress={() => setEditor({})} />;
  return (
    <StackScreen title="Custom connectors">
      {connectors.length === 0 ? (
        <EmptyScreenView
          illustration="extension-puzzle-outline"
          title="No custom connectors"
          message="Add the plugs that Coilbox doesn’t know, like a watch charger."
        >
          {addButton}
        </EmptyScreenView>
      ) : (
        <>
          <SectionedList sections={sections} getRowKey={({ key }) => key} renderRow={renderRow} />
          <ScreenFooter>{addButton}</ScreenFooter>
        </>
      )}
      {editor && (
        <ConnectorEditorSheet
          connector={editor.connector}
          usage={editor.connector && usageByKey.get(editor.connector.key)}
          onClose={() => setEditor(null)}
        />
      )}
    </StackScreen>
  );
}
