export { LaunchTimeScreen as default } from "@/components/plan/launch/LaunchTimeScreen";
