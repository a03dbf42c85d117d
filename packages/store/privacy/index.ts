export { deviceWiped } from "./forget";
export { deleteEverything, wipeDevice } from "./wipe";
