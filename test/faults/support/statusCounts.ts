/** Makes `count` calls at once and counts the replies by status. */
export const statusCounts = async (
  count: number,
  call: (index: number) => Promise<{ status: number }>,
) => {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, index) => call(index)),
  );
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
};
