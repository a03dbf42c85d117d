import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// The reachability check calls an outside server, and a guest's editing sends nothing.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set<(online: boolean) => void>();
let online = true;

NetInfo.addEventListener(({ isConnected }) => {
  if (online === (isConnected !== false)) return;
  online = !online;
  listeners.forEach((listener) => listener(online));
});

// iOS tells a suspended app of no change, then or afterwards.
AppState.addEventListener(
  "change",
  (state) => void (state === "active" && NetInfo.refresh().catch(() => {})),
);

export function isOnline(): boolean {
  return online;
}

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
