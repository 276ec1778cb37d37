/** Names only: the theme gives each its value. */
export const CHARACTER_COLORS = ['blue', 'berry', 'green', 'violet', 'brown', 'teal', 'amber', 'navy'] as const;

export type CharacterColor = (typeof CHARACTER_COLORS)[number];
