/** The light scheme's `warning` colour. */
export const WARNING_COLOR = "#8A5300";
