export { ImportPreviewScreen as default } from "@/components/overlays/ImportPreviewScreen";
