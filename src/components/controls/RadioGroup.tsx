import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** Names a single choice for screen readers. Flattened, the view would be detached from its options. */
export function RadioGroup({ label, ...props }: ViewProps & { label: string }): ReactElement {
  return <View role="radiogroup" aria-label={label} collapsable={false} {...props} />;
}
