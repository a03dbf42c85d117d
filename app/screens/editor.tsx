export { Editor as default } from "@/packages/components/editor/editor";
