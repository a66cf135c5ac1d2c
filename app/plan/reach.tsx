export { ReachScreen as default } from "@/components/planTools/reach/ReachScreen";
