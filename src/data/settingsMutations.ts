import type { Settings } from "@/domain/settings";
import { type Mutate, useCatalogueMutation } from "./catalogueMutation";

/** The settings to change, or a function that derives them from the current settings. */
type SettingsUpdate = Partial<Settings> | ((current: Settings) => Partial<Settings>);

export function useUpdateSettings(): Mutate<SettingsUpdate, boolean> {
  return useCatalogueMutation(
    "Couldn’t save your choice",
    async (context, update: SettingsUpdate) => {
      const { repository, catalogue } = context;
      const changes = typeof update === "function" ? update(catalogue.settings) : update;
      await repository.settings.save(changes);
      context.setCatalogue({ ...catalogue, settings: { ...catalogue.settings, ...changes } });
      return true;
    },
  );
}
