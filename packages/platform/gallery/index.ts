export { SAVES_AS_DOWNLOAD, saveJoined, saveToFiles, saveToGallery } from "./gallery";
