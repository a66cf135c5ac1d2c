export { GroupEditor as default } from "@/components/groups/GroupEditor";
