export function hasActiveFilter(filters: object): boolean {
  return Object.values(filters).some(value => value !== undefined);
}
