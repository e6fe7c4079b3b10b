export { NewDeviceScreen as default } from "@/devices/DeviceFormScreens";
