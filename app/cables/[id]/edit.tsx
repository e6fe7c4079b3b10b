export { EditCableScreen as default } from "@/screens/cables/form/EditCableScreen";
