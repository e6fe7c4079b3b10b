import { memo, type ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/list/Card";
import { SectionHeader } from "@/components/list/SectionHeader";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { formatLength } from "@/domain/length/length";
import { formatLocationPath } from "@/domain/location/location";
import { CableThumbnail } from "@/entities/cable/CableThumbnail";
import { useOpenCableCard } from "@/entities/cable/cableNavigation";
import { describeCable } from "@/entities/cable/describeCable";
import { sizes, spacing } from "@/theme/tokens";

const CARD_WIDTH = 148;

const FavouriteCard = memo(function FavouriteCard({
  cable,
  width,
}: {
  cable: Cable;
  width: number;
}): ReactElement {
  const lookups = useLookups();
  const openCableCard = useOpenCableCard();

  return (
    <Touchable
      testID="list-row"
      label={`Favourite: ${describeCable(cable, lookups).label}`}
      onPress={() => openCableCard(cable.id)}
    >
      <Card style={[styles.card, { width }]}>
        <View style={styles.topRow}>
          <CableThumbnail endA={cable.endA} endB={cable.endB} colour={cable.colour} />
          {cable.lengthCm !== null && (
            <AppText variant="label" tone="secondary" align="right">
              {formatLength(cable.lengthCm, lookups.unitSystem)}
            </AppText>
          )}
        </View>
        <AppText variant="control" numberOfLines={1} style={styles.name}>
          {cable.name}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="head">
          {formatLocationPath(lookups.locations, cable.locationId)}
        </AppText>
      </Card>
    </Touchable>
  );
});

export function FavouritesStrip({ cables }: { cables: readonly Cable[] }): ReactElement {
  const width = CARD_WIDTH * Math.min(useWindowDimensions().fontScale, 1.6);
  const stride = width + spacing.sm;

  return (
    <View>
      <SectionHeader title="Favourites" />
      <FlatList
        horizontal
        data={cables}
        keyExtractor={(cable) => cable.id}
        renderItem={({ item }) => <FavouriteCard cable={item} width={width} />}
        // Cards that are measured while Home is hidden can be 0 wide, and the list would mount them all.
        getItemLayout={(_cables, index) => ({
          length: stride,
          offset: sizes.gutter + stride * index,
          index,
        })}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -sizes.gutter },
  stripContent: { paddingHorizontal: sizes.gutter, gap: spacing.sm },
  card: { padding: spacing.sm + 2 },
  topRow: { flexDirection: "row", justifyContent: "space-between", gap: spacing.xs },
  name: { marginTop: spacing.sm },
});
