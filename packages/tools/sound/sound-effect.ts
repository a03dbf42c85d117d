/** What most sound tools have in common. */
export const PRO_SOUND_EFFECT = { tier: "pro", group: "sound", appliesTo: ["sound"], use: "effect" } as const;
