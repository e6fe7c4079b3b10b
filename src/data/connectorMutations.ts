import {
  type ConnectorFields,
  type ConnectorKey,
  CUSTOM_KEY_PREFIX,
  type CustomConnector,
} from "@/domain/connector/connector";
import { createConnectorChanges } from "@/domain/connector/connectorChanges";
import { createConnectorFormSchema } from "@/domain/connector/connectorForm";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { countConnectorUsage } from "@/domain/connector/connectorUsage";
import { UserError } from "@/domain/userError";
import {
  assertValidFields,
  commitChanges,
  type Mutate,
  requireRecord,
  useCatalogueMutation,
} from "./catalogueMutation";

/** Creates a connector when `key` is undefined. */
export function useSaveConnector(): Mutate<
  { key?: ConnectorKey; fields: ConnectorFields },
  CustomConnector
> {
  return useCatalogueMutation("Couldn’t save the connector", async (context, { key, fields }) => {
    const { catalogue, services } = context;
    if (key)
      requireRecord(
        catalogue.connectors.find((other) => other.key === key),
        "connector",
      );
    assertValidFields(
      createConnectorFormSchema(getConnectorRegistry(catalogue.connectors), key),
      fields,
    );

    const connector: CustomConnector = {
      key: key ?? CUSTOM_KEY_PREFIX + services.generateId(),
      ...fields,
      builtIn: false,
    };
    await commitChanges(context, createConnectorChanges(catalogue, connector));
    return connector;
  });
}

export function useDeleteConnector(): Mutate<ConnectorKey, void> {
  return useCatalogueMutation("Couldn’t delete the connector", (context, key) => {
    if (countConnectorUsage(context.catalogue).has(key)) {
      throw new UserError("A cable or device uses it.");
    }
    return commitChanges(context, { connectors: { deletedKeys: [key] } });
  });
}
