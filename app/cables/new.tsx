export { NewCableScreen as default } from "@/screens/cables/form/NewCableScreen";
