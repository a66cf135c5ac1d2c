export { WindsScreen as default } from "@/components/winds/WindsScreen";
