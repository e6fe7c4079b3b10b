import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MissingNotice } from "@/components/screen/Note";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { type DeviceMatch, findUnmatchedEnds } from "@/domain/compatibility/compatibility";
import { spacing } from "@/theme/tokens";

interface UnmatchedEndNoticesProps {
  cable: Cable;
  matches: readonly DeviceMatch[];
}

/** Names each end of `cable` that has nothing to plug into. */
export function UnmatchedEndNotices({ cable, matches }: UnmatchedEndNoticesProps): ReactElement {
  const catalogue = useCatalogue();
  const { registry } = useLookups();
  const endTexts = findUnmatchedEnds([cable.endA, cable.endB], catalogue, registry).map(
    (end) => `The ${registry.getConnector(end).label} end fits none of your devices`,
  );
  const texts =
    matches.length === 0 && endTexts.length === 0 ? ["Neither end plugs into a device"] : endTexts;

  return (
    <>
      {texts.map((text) => (
        <View key={text} style={styles.notice}>
          <MissingNotice text={text} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
