export { EditDeviceScreen as default } from "@/devices/DeviceFormScreens";
