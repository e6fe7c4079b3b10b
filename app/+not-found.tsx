export { PageNotFoundScreen as default } from "@/root/PageNotFoundScreen";
