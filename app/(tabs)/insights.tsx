export { InsightsScreen as default } from "@/insights/InsightsScreen";
