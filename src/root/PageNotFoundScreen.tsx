import type { ReactElement } from "react";
import { NotFoundScreen } from "@/components/screen/NotFoundScreen";

export function PageNotFoundScreen(): ReactElement {
  return <NotFoundScreen subject="Page" />;
}
