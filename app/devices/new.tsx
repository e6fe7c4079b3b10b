export { NewDeviceScreen as default } from "@/screens/devices/DeviceFormScreens";
