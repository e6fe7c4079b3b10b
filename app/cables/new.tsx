export { NewCableScreen as default } from "@/cables/form/NewCableScreen";
