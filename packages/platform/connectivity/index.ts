export { isOnline, onConnectivityChange } from "./connectivity";
