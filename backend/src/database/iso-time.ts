/** SQL that reads a timestamp column as the API writes times: `2027-01-31T12:00:00.000Z`. */
export function isoTime(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
