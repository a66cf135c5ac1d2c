export { CompareScreen as default } from "@/components/planTools/compare/CompareScreen";
