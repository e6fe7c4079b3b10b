import type { Settings } from "@/domain/settings";
import { commitChanges, type Mutate, useCatalogueMutation } from "./catalogueMutation";

/** The settings to change, or a function that derives them from the current settings. */
type SettingsUpdate = Partial<Settings> | ((current: Settings) => Partial<Settings>);

export function useUpdateSettings(): Mutate<SettingsUpdate, void> {
  return useCatalogueMutation("Couldn’t save your choice", (context, update) =>
    commitChanges(context, {
      settings: typeof update === "function" ? update(context.catalogue.settings) : update,
    }),
  );
}
