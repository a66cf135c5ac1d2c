export { FlyScreen as default } from "@/components/fly/FlyScreen";
