import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createNativeServices } from "@/platform/nativeServices";
import { AppRoot } from "@/root/AppRoot";
import { BrowserFrame } from "./BrowserFrame";
import { patchBrowserEnvironment } from "./browserEnvironment";
import { createBrowserServices } from "./browserServices";

const nativeServices = createNativeServices();

if (Platform.OS === "web") {
  const services = createBrowserServices(nativeServices);
  patchBrowserEnvironment();
  registerRootComponent(() => (
    <BrowserFrame>
      <AppRoot services={services} />
    </BrowserFrame>
  ));
} else {
  registerRootComponent(() => <AppRoot services={nativeServices} />);
}
