/** Groups rows by their mission, keeping their order. */
export function byMission<Row extends { missionId: string }>(
  rows: readonly Row[],
): (id: string) => Omit<Row, "missionId">[] {
  const grouped = new Map<string, Omit<Row, "missionId">[]>();
  for (const { missionId, ...row } of rows) {
    const group = grouped.get(missionId) ?? [];
    if (group.push(row) === 1) grouped.set(missionId, group);
  }
  return (id) => grouped.get(id) ?? [];
}
