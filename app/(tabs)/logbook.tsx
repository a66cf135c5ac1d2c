export { LogbookScreen as default } from "@/components/logbook/list/LogbookScreen";
