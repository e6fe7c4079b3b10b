export { CablesScreen as default } from "@/cables/list/CablesScreen";
