/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is 0 to 1. */
export function applyOpacity(hex: string, opacity: number): string {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
