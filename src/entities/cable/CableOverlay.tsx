import type { ReactElement } from "react";
import type { Cable } from "@/domain/cable/cable";
import type { CableOverlayProps } from "./cableActions";
import { DeleteCablesDialog } from "./DeleteCablesDialog";
import { MoveSheet } from "./MoveSheet";
import { RetireSheet } from "./RetireSheet";

const OVERLAYS = { move: MoveSheet, retire: RetireSheet, delete: DeleteCablesDialog };

/** An action that is waiting for its details or its confirmation. */
export interface CableRequest {
  action: keyof typeof OVERLAYS;
  cables: readonly Cable[];
}

/** The sheet or dialog that completes `request`, for one cable or for many. */
export function CableOverlay({
  request,
  ...props
}: { request: CableRequest } & Omit<CableOverlayProps, "cables">): ReactElement {
  const Overlay = OVERLAYS[request.action];
  return <Overlay cables={request.cables} {...props} />;
}
