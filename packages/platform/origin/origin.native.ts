export const ownOrigin: string | undefined = undefined;
