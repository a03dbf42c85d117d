import * as Native from "expo-notifications";
import type { Notifications } from "./types";

const ID = "work";

// While the app is in front, the notification goes in the list without a banner.
Native.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifications: Notifications = {
  async prepare(topic) {
    // Android asks for permission only once there is a channel. iOS ignores the call.
    await Native.setNotificationChannelAsync(ID, { name: topic, importance: Native.AndroidImportance.LOW });
    const { status } = await Native.getPermissionsAsync();
    if (status === Native.PermissionStatus.UNDETERMINED) await Native.requestPermissionsAsync();
  },
  async show({ title, body, ongoing }) {
    if (!(await Native.getPermissionsAsync()).granted) return;
    await Native.scheduleNotificationAsync({
      identifier: ID,
      content: {
        title,
        body,
        sound: false,
        sticky: ongoing,
        interruptionLevel: ongoing ? "passive" : "active",
      },
      trigger: { channelId: ID },
    });
  },
  clear: () => Native.dismissAllNotificationsAsync(),
};
