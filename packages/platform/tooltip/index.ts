export { useTooltip } from "./tooltip";
