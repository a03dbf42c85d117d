export { SAVES_AS_DOWNLOAD, saveToFiles, saveToGallery } from "./gallery";
