export { CablesScreen as default } from "@/screens/cables/list/CablesScreen";
