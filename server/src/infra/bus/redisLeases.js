/** Leases end by the nodes' clock, like every other deadline. Redis's own expiry only tidies up. */

const HOLDER = `
  local lease = redis.call("HMGET", KEYS[1], "holder", "until")
  local holder = lease[1] and tonumber(lease[2]) > tonumber(ARGV[1]) and lease[1]`;

const SCRIPTS = {
  holderOfLease: `${HOLDER}
    return holder`,
  claimLease: `${HOLDER}
    if holder and holder ~= ARGV[2] then return holder end
    redis.call("HSET", KEYS[1], "holder", ARGV[2], "until", ARGV[1] + ARGV[3])
    redis.call("PEXPIRE", KEYS[1], ARGV[3])
    return ARGV[2]`,
  releaseLease: `${HOLDER}
    if holder == ARGV[2] then redis.call("DEL", KEYS[1]) end`,
};

export function createRedisLeases({ link, prefix, nodeId, clock }) {
  for (const [name, lua] of Object.entries(SCRIPTS))
    link.defineCommand(name, { numberOfKeys: 1, lua });

  const run = (script, key, ...rest) =>
    link[script](`${prefix}lease:${key}`, clock.now(), nodeId, ...rest);

  return {
    claim: (key, ms) => run("claimLease", key, ms),
    holderOf: (key) => run("holderOfLease", key),
    release: async (key) => void (await run("releaseLease", key)),
  };
}
