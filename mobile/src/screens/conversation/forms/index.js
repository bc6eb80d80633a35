export { HandOverForm } from "./HandOverForm";
export { LinkButtonForm } from "./LinkButtonForm";
