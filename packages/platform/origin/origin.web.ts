/** Where the app was loaded from, which is also its backend. A phone's app comes from nowhere. */
export const ownOrigin: string | undefined = location.origin;
