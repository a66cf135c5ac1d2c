export { LoadSheetScreen as default } from "@/components/plan/load/LoadSheetScreen";
