import type { Control } from "react-hook-form";
import type { CableFormOutput, CableFormValues } from "@/domain/cable/cableForm";

/** The props of every field of the cable form. */
export interface CableFieldProps {
  control: Control<CableFormValues, unknown, CableFormOutput>;
}
