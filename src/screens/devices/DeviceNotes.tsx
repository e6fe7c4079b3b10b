import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { TextButton } from "@/components/controls/TextButton";
import { spacing } from "@/theme/tokens";

const FOLDED_LINE_COUNT = 2;
// Longer notes fill more than the folded lines on the widest phone.
const MAX_UNFOLDED_LENGTH = 140;

/** Folds long notes, which would otherwise push the ports off the first screen. */
export function DeviceNotes({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    notes.length > MAX_UNFOLDED_LENGTH || notes.split("\n").length > FOLDED_LINE_COUNT + 1;

  return (
    <View style={[styles.notes, !isLong && styles.shortNotes]}>
      <AppText
        tone="secondary"
        selectable={!isLong || isExpanded}
        numberOfLines={isLong && !isExpanded ? FOLDED_LINE_COUNT : undefined}
        style={styles.text}
      >
        {notes}
      </AppText>
      {isLong && (
        <TextButton
          text={isExpanded ? "Show less" : "Show all notes"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: "flex-start" },
  shortNotes: { paddingBottom: spacing.lg },
  text: { alignSelf: "stretch" },
});
