export { ScanScreen as default } from "@/components/groups/ScanScreen";
