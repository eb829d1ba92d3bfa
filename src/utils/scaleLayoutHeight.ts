/** Estimates a layout's height at a larger text size, given that about half of it is text. */
export function scaleLayoutHeight(height: number, fontScale: number): number {
  return (height * (1 + Math.max(1, fontScale))) / 2;
}
