import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

// A link can repeat a parameter, which the router then delivers as an array.
const parameterSchema = z.string().min(1).optional().catch(undefined);

/** Returns the route parameter `name`, or undefined unless it is one non-empty string. */
export function useRouteParam(name: string): string | undefined {
  return parameterSchema.parse(useLocalSearchParams()[name]);
}
