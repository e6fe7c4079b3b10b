export { LocationCablesScreen as default } from "@/screens/locations/LocationCablesScreen";
