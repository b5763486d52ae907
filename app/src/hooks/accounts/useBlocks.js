import { useMutation, useQuery } from "@tanstack/react-query";
import {
  blocksQuery,
  includesPerson,
  refreshBlocks,
} from "@/services/accounts/blocks";
import { api } from "@/services/api";

/** The socket keeps the list fresh, so the many rows that read it never fetch it. */
const useBlocks = (select) =>
  useQuery({ ...blocksQuery, enabled: false, select }).data;

export const useBlockedPeople = () => useBlocks() ?? [];

export const useIsBlocked = (userId) =>
  useBlocks((people) => includesPerson(people, userId)) ?? false;

/** A mutation that takes `true` to block the person and `false` to unblock them. */
export const useSetBlocked = (userId, meta) =>
  useMutation({
    mutationFn: (isBlocked) =>
      api.request({
        method: isBlocked ? "put" : "delete",
        url: `/blocks/${userId}`,
        data: isBlocked ? {} : undefined,
      }),
    onSuccess: refreshBlocks,
    meta,
  });
