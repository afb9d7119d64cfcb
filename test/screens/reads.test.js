import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { createQueryClient, RepositoryContext, useRead } from "@/hooks/records";
import { records, settle } from "../support/app";

test("a read that is handed another key shows that key's result, unless it is stale", async () => {
  const [client, repository] = [createQueryClient(), await records()];
  for (const month of ["May", "June", "July"]) client.setQueryData([month], `${month} as read before`);
  for (const month of ["May", "July"]) await client.invalidateQueries({ queryKey: [month] });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <RepositoryContext value={repository}>{children}</RepositoryContext>
    </QueryClientProvider>
  );
  const useMonth = (month) => useRead([month], async () => `${month} as it is`);
  const { result, rerender } = renderHook(useMonth, { wrapper, initialProps: "May" });
  expect(result.current).toBeUndefined();
  rerender("June");
  expect(result.current).toBe("June as read before");
  rerender("July");
  expect(result.current).toBeUndefined();
  await settle();
  expect(result.current).toBe("July as it is");
});
