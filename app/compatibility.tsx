export { CompatibilityScreen as default } from "@/screens/compatibility/CompatibilityScreen";
