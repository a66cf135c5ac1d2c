export { SavedPlansScreen as default } from "@/components/plan/saved/SavedPlansScreen";
