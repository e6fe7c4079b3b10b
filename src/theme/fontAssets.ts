// Each weight is imported by its own path: a package's index would bundle all of its weights.

import Ionicons from "@expo/vector-icons/Ionicons";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";
import { fontFamilies } from "./typography";

export const fontAssets = {
  [fontFamilies.display]: Syne_700Bold,
  [fontFamilies.regular]: IBMPlexSans_400Regular,
  [fontFamilies.medium]: IBMPlexSans_500Medium,
  [fontFamilies.semibold]: IBMPlexSans_600SemiBold,
  ...Ionicons.font,
};
