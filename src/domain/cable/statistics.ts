import { sumBy } from "es-toolkit";
import { groupItems } from "@/domain/collections";
import { roundLengthCm } from "@/domain/length/length";
import { type Cable, CONDITIONS, type Condition, isActiveCable } from "./cable";
import { CATEGORIES, type Category } from "./category";

export interface CategorySummary {
  category: Category;
  cableCount: number;
  newestCables: Cable[];
}

/** Every figure but `retiredCount` covers active cables only. */
export interface CableStatistics {
  /** The sum over the measured cables. */
  totalLengthCm: number;
  unmeasuredCount: number;
  activeCount: number;
  retiredCount: number;
  unassignedCount: number;
  /** The categories that have cables, largest first. */
  categoryCounts: { category: Category; count: number }[];
  /** All conditions, from new to faulty. */
  conditionCounts: { condition: Condition; count: number }[];
}

/** Summarizes each category that has active `cables`, which must be in catalogue order. */
export function summarizeCategories(
  cables: readonly Cable[],
  cableLimit: number,
): CategorySummary[] {
  const cablesByCategory = groupItems(cables.filter(isActiveCable), (cable) => cable.category);
  return CATEGORIES.flatMap((category) => {
    const group = cablesByCategory.get(category);
    if (!group) return [];
    return {
      category,
      cableCount: group.length,
      newestCables: group.slice(0, cableLimit),
    };
  });
}

export function calculateStatistics(cables: readonly Cable[]): CableStatistics {
  const activeCables = cables.filter(isActiveCable);
  const cablesByCategory = groupItems(activeCables, (cable) => cable.category);
  const cablesByCondition = groupItems(activeCables, (cable) => cable.condition);
  return {
    totalLengthCm: roundLengthCm(sumBy(activeCables, (cable) => cable.lengthCm ?? 0)),
    unmeasuredCount: activeCables.filter((cable) => cable.lengthCm === null).length,
    activeCount: activeCables.length,
    retiredCount: cables.length - activeCables.length,
    unassignedCount: activeCables.filter((cable) => cable.locationId === null).length,
    categoryCounts: CATEGORIES.map((category) => ({
      category,
      count: cablesByCategory.get(category)?.length ?? 0,
    }))
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count),
    conditionCounts: CONDITIONS.map((condition) => ({
      condition,
      count: cablesByCondition.get(condition)?.length ?? 0,
    })),
  };
}
