import type { ReactElement } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyView } from "@/components/screen/EmptyView";
import { TabScreen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useCatalogue } from "@/data/catalogueQuery";
import { calculateStatistics } from "@/domain/cable/statistics";
import { openCableForm, useOpenCableList } from "@/entities/cable/cableNavigation";
import { CategoryChart } from "./CategoryChart";
import { ConditionChart } from "./ConditionChart";
import { UncoveredPortsCard, UnusedEndsCard } from "./GapCards";
import { TotalsCard } from "./TotalsCard";

export function InsightsScreen(): ReactElement {
  const catalogue = useCatalogue();
  const { cables } = catalogue;
  const openCableList = useOpenCableList();
  const statistics = calculateStatistics(cables);
  const { activeCount, categoryCounts, conditionCounts } = statistics;
  const hasCables = cables.length > 0;

  return (
    <TabScreen title="Insights">
      <ScrollContent>
        {hasCables && <TotalsCard statistics={statistics} />}
        {activeCount > 0 ? (
          <>
            <CategoryChart
              categoryCounts={categoryCounts}
              onSelect={(category) => openCableList({ categories: [category] })}
            />
            <ConditionChart
              conditionCounts={conditionCounts}
              activeCount={activeCount}
              onSelect={(condition) => openCableList({ conditions: [condition] })}
            />
          </>
        ) : (
          <EmptyView
            illustration="stats-chart-outline"
            title={hasCables ? "No active cables" : "Nothing to count yet"}
            message={
              hasCables
                ? "The charts return when you add or restore a cable."
                : "Add a cable to see your total length, categories and condition."
            }
          >
            <Button label="Add cable" icon="add" onPress={openCableForm} />
          </EmptyView>
        )}
        {hasCables && (
          <>
            <UnusedEndsCard catalogue={catalogue} />
            <UncoveredPortsCard catalogue={catalogue} />
          </>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
