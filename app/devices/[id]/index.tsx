export { DeviceDetailScreen as default } from "@/compatibility/DeviceDetailScreen";
