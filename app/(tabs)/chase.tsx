export { ChaseScreen as default } from "@/components/chase/ChaseScreen";
