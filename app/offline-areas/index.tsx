export { OfflineAreasScreen as default } from "@/components/offline/OfflineAreasScreen";
