export { EditDeviceScreen as default } from "@/screens/devices/DeviceFormScreens";
