export { ImportScreen as default } from "@/components/winds/entry/ImportScreen";
