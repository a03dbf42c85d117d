export { saveToFiles, saveToGallery } from "./gallery";
