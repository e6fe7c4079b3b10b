import { removeConnector } from "@/domain/catalogue";
import {
  type ConnectorFields,
  type ConnectorKey,
  CUSTOM_KEY_PREFIX,
  type CustomConnector,
} from "@/domain/connector/connector";
import { upsertConnector } from "@/domain/connector/connectorUsage";
import { assertRecordLimit, type Mutate, useCatalogueMutation } from "./catalogueMutation";

/** Creates a connector when `key` is undefined. */
export function useSaveConnector(): Mutate<
  { key?: ConnectorKey; fields: ConnectorFields },
  CustomConnector
> {
  return useCatalogueMutation("Couldn’t save the connector", async (context, { key, fields }) => {
    const connector: CustomConnector = {
      key: key ?? CUSTOM_KEY_PREFIX + context.services.generateId(),
      ...fields,
      builtIn: false,
    };
    const { catalogue, changedCables } = upsertConnector(context.catalogue, connector);
    assertRecordLimit(catalogue.connectors, "custom connectors");
    await context.repository.connectors.save(connector, changedCables);
    context.setCatalogue(catalogue);
    return connector;
  });
}

export function useDeleteConnector(): Mutate<ConnectorKey, boolean> {
  return useCatalogueMutation(
    "Couldn’t delete the connector",
    async (context, key: ConnectorKey) => {
      await context.repository.connectors.delete(key);
      context.setCatalogue(removeConnector(context.catalogue, key));
      return true;
    },
  );
}
