export { CableCardScreen as default } from "@/cables/card/CableCardScreen";
