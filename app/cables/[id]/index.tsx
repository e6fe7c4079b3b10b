export { CableCardScreen as default } from "@/screens/cables/card/CableCardScreen";
