import type { ReactElement } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyView } from "./EmptyView";

export function NoMatchView({
  pluralNoun,
  onClear,
}: {
  pluralNoun: string;
  onClear: () => void;
}): ReactElement {
  return (
    <EmptyView
      illustration="search-outline"
      title={`No ${pluralNoun} match`}
      message="Check the spelling, or try fewer words."
    >
      <Button variant="secondary" label="Show all" onPress={onClear} />
    </EmptyView>
  );
}
