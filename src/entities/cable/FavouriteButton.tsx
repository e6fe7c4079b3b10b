import type { ReactElement } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { useToggleFavourites } from "@/data/cableMutations";
import { useServices } from "@/data/services";
import type { Cable } from "@/domain/cable/cable";

interface StarToggleProps {
  label: string;
  isFavourite: boolean;
  variant: "round" | "plain";
  onToggle: () => void;
}

export function StarToggle({
  label,
  isFavourite,
  variant,
  onToggle,
}: StarToggleProps): ReactElement {
  const { triggerHaptic } = useServices();
  const inactiveTone = variant === "round" ? "primary" : "muted";
  return (
    <IconButton
      variant={variant}
      icon={isFavourite ? "star" : "star-outline"}
      tone={isFavourite ? "accent" : inactiveTone}
      label={label}
      role="checkbox"
      aria-checked={isFavourite}
      onPress={() => {
        triggerHaptic();
        onToggle();
      }}
    />
  );
}

/** The star of a stored cable. Pressing it writes at once. */
export function FavouriteButton({
  cable,
  variant = "plain",
  onPress,
}: {
  cable: Cable;
  onPress?: () => void;
  variant?: StarToggleProps["variant"];
}): ReactElement {
  const toggleFavourites = useToggleFavourites();
  return (
    <StarToggle
      label={`Favourite ${cable.name}`}
      isFavourite={cable.favourite}
      variant={variant}
      onToggle={() => {
        onPress?.();
        toggleFavourites({ ids: [cable.id] });
      }}
    />
  );
}
