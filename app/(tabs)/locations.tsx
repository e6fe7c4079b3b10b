export { LocationsScreen as default } from "@/locations/LocationsScreen";
