export { PibalScreen as default } from "@/components/winds/entry/PibalScreen";
