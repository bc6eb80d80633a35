import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useBusiness } from "./useBusiness";

/** One GET under the business, cached under `resource`. */
export const useResource = (resource, path, params, options) => {
  const { api, key } = useBusiness();
  return useQuery({
    queryKey: key(resource, path, params ?? {}),
    queryFn: () => api.get(path, params),
    ...options,
  });
};

const allItems = ({ pages }) => pages.flatMap(({ items }) => items);

/** A list that pages by cursor. Its `data` is every item so far. */
export const usePagedResource = (resource, path, params, options) => {
  const { api, key } = useBusiness();
  return useInfiniteQuery({
    queryKey: key(resource, "pages", path, params ?? {}),
    queryFn: ({ pageParam: cursor }) => api.get(path, { ...params, cursor }),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems,
    ...options,
  });
};

/** A change made by `call(api, input)`, after which `resource` is refetched. */
export const useResourceChange = (resource, call, options) => {
  const { api, key } = useBusiness();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => call(api, input),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: key(resource) }),
    ...options,
  });
};

const ITEMS = { select: ({ items }) => items };

export const useMembers = () => useResource("members", "/members", undefined, ITEMS);

export const useTags = () => useResource("contacts", "/tags", undefined, ITEMS);

export const useQuickReplies = () =>
  useResource("quickReplies", "/quick-replies", undefined, ITEMS);
