import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showErrorToast } from "@/components/overlay/toast";
import { getStorageErrorCode } from "@/data/storageError";
import { UserError } from "@/domain/userError";

function describeWriteFailure(error: Error): string {
  if (error instanceof UserError) return error.message;
  return getStorageErrorCode(error) === "disk-full"
    ? "Your phone is out of storage space."
    : "Nothing was changed. Please try again.";
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _input, _result, mutation) {
        const failureMessage = mutation.meta?.failureMessage;
        if (typeof failureMessage === "string")
          showErrorToast(failureMessage, describeWriteFailure(error));
      },
    }),
    defaultOptions: {
      // The default `networkMode` pauses while the phone is offline.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Number.POSITIVE_INFINITY,
        gcTime: Number.POSITIVE_INFINITY,
        // Mutations keep the identity of unchanged records, so a deep comparison would be wasted.
        structuralSharing: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
