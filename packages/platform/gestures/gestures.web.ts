// A browser needs no root for gestures, and the real one would put Reanimated in Home's script.
export { View as GestureRoot } from "react-native";
