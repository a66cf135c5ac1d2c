export { DriverPickerScreen as default } from "@/components/chase/DriverPickerScreen";
