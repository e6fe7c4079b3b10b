export { LocationCablesScreen as default } from "@/cables/LocationCablesScreen";
