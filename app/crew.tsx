export { CrewScreen as default } from "@/components/chase/CrewScreen";
