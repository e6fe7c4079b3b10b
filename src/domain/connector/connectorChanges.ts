import { hasConnector } from "@/domain/cable/cable";
import { applyDefaultFields, getChosenFields } from "@/domain/cable/cableForm";
import type { Catalogue } from "@/domain/catalogue";
import { applyCatalogueChanges, type CatalogueChanges } from "@/domain/catalogueChanges";
import type { CustomConnector } from "./connector";
import { getConnectorRegistry } from "./connectorRegistry";

/** Saves `connector`, together with the cables whose name or category was derived from it. */
export function createConnectorChanges(
  catalogue: Catalogue,
  connector: CustomConnector,
): CatalogueChanges {
  const connectorChanges = { connectors: { saved: [connector] } };
  const previousRegistry = getConnectorRegistry(catalogue.connectors);
  const nextRegistry = getConnectorRegistry(
    applyCatalogueChanges(catalogue, connectorChanges).connectors,
  );

  const changedCables = catalogue.cables
    .filter((cable) => hasConnector(cable, connector.key))
    .flatMap((cable) => {
      const chosenFields = getChosenFields(cable, previousRegistry);
      const { name, category } = applyDefaultFields({ ...cable, ...chosenFields }, nextRegistry);
      return name === cable.name && category === cable.category ? [] : { ...cable, name, category };
    });
  return { ...connectorChanges, cables: { saved: changedCables } };
}
