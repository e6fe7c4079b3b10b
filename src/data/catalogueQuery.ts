import { type QueryClient, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { type Catalogue, createCatalogue } from "@/domain/catalogue";
import type { CatalogueRepository } from "./repository";
import { type AppServices, useServices } from "./services";

const REPOSITORY_KEY = ["repository"];
const CATALOGUE_KEY = ["catalogue"];

/** Opens the repository on the first call and after a failed open, and reuses it otherwise. */
export function getRepository(
  client: QueryClient,
  services: AppServices,
): Promise<CatalogueRepository> {
  return client.ensureQueryData({ queryKey: REPOSITORY_KEY, queryFn: services.openRepository });
}

function requireCatalogue(catalogue: Catalogue | undefined): Catalogue {
  if (!catalogue) throw new Error("The catalogue was read before its query had succeeded");
  return catalogue;
}

export function getCachedCatalogue(client: QueryClient): Catalogue {
  return requireCatalogue(client.getQueryData<Catalogue>(CATALOGUE_KEY));
}

export function setCachedCatalogue(client: QueryClient, catalogue: Catalogue): void {
  client.setQueryData(CATALOGUE_KEY, catalogue);
}

export function useCatalogueQuery(isSubscribed = true): UseQueryResult<Catalogue> {
  const services = useServices();
  return useQuery({
    queryKey: CATALOGUE_KEY,
    queryFn: async ({ client }) => {
      const repository = await getRepository(client, services);
      return createCatalogue(await repository.exportAll(), services.getDefaultUnitSystem());
    },
    subscribed: isSubscribed,
  });
}

/** Returns the loaded catalogue. A screen in the background is not subscribed to it. */
export function useCatalogue(): Catalogue {
  return requireCatalogue(useCatalogueQuery(useIsFocused()).data);
}
