export { LaunchWindowScreen as default } from "@/components/planTools/window/LaunchWindowScreen";
