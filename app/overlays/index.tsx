export { OverlaysScreen as default } from "@/components/overlays/OverlaysScreen";
