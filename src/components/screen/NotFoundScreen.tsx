import type { ReactElement } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyScreenView } from "./EmptyView";
import { navigateBack } from "./navigation";
import { StackScreen } from "./Screen";

/** `subject` names what the route asked for, such as "Cable". */
export function NotFoundScreen({ subject }: { subject: string }): ReactElement {
  return (
    <StackScreen>
      <EmptyScreenView
        illustration="help-outline"
        title={`${subject} not found`}
        message="It may have been deleted, or the link may be wrong."
      >
        <Button label="Go back" onPress={navigateBack} />
      </EmptyScreenView>
    </StackScreen>
  );
}
