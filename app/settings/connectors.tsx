export { CustomConnectorsScreen as default } from "@/screens/settings/CustomConnectorsScreen";
