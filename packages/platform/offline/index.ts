export { keepAppOffline } from "./offline";
