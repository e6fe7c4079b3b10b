export { EditCableScreen as default } from "@/cables/form/EditCableScreen";
