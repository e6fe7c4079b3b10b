export { CompatibilityScreen as default } from "@/compatibility/CompatibilityScreen";
