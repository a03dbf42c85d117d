export interface Notice {
  title: string;
  body: string;
  /** Progress is replaced quietly; a result stays until it is seen. */
  ongoing: boolean;
}

/** The app shows one notification at most. Without permission there is none, and nothing fails. */
export interface Notifications {
  /** Asks for permission if it never has. `topic` names the app's notifications in the system's settings. */
  prepare(topic: string): Promise<void>;
  show(notice: Notice): Promise<void>;
  clear(): Promise<void>;
}
