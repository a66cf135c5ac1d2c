export { LaunchPointScreen as default } from "@/components/plan/launch/LaunchPointScreen";
