export { RootLayout as default, rootStackSettings as unstable_settings } from "@/root/RootLayout";
export { RenderErrorScreen as ErrorBoundary } from "@/root/startupScreens";
