export type TabMessage =
  { type: "projectChanged"; projectId: string } | { type: "stateChanged"; key: string };

/** Keeps the app's browser tabs out of each other's way. A phone has only one. */
export interface Tabs {
  /**
   * The sole right to change something, until it is released or the tab closes; undefined where another tab has it.
   * With `steal`, that tab loses it.
   */
  claim(name: string, options: { steal?: boolean; onLost?(): void }): Promise<(() => void) | undefined>;
  /** Settles once no tab has that right. */
  whenFree(name: string): Promise<void>;
  isAlone(): Promise<boolean>;
  announce(message: TabMessage): void;
  onMessage(listener: (message: TabMessage) => void): void;
  /** Waits out a wipe in another tab. When one begins later, `pause` runs before it and `resume` after. */
  join(onWipeElsewhere: { pause(): Promise<void>; resume(): void }): Promise<void>;
  /** Runs `erase` while every other tab is paused. */
  whileOthersPause(erase: () => Promise<void>): Promise<void>;
  /** Set for the length of a wipe, and so still set after one that was cut short. */
  isWipeMarked(): boolean;
  markWipe(marked: boolean): void;
  /** Asks before the tab is closed, for as long as `isBusy` holds. */
  guardClosing(isBusy: () => boolean): void;
}
