/** A project file is a tar file: this entry first, then each media file under the name that `localUri` gives. */
export const DOCUMENT_ENTRY = "project.json";
export const PROJECT_FILE_EXTENSION = "videoproject.tar";
