export { BalloonsScreen as default } from "@/components/balloons/BalloonsScreen";
