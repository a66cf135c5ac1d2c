import { QueryClient } from "@tanstack/react-query";
import { isTemporaryError } from "@/services/api/errors";

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The phone's connection flag is unreliable, so a request is always tried.
    mutations: { networkMode: "always" },
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTemporaryError(error),
    },
  },
});
