export { StepFormScreen as default } from "@/components/plan/altitude/StepFormScreen";
