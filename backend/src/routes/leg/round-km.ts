/** To ten metres. */
export function roundKm(km: number): number {
  return Math.round(km * 100) / 100;
}
