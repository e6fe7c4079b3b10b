export { CustomConnectorsScreen as default } from "@/connectors/CustomConnectorsScreen";
