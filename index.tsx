import { registerRootComponent } from "expo";
import { createNativeServices } from "@/platform/nativeServices";
import { AppRoot } from "@/root/AppRoot";

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
