/** What tests and benchmarks use to drive a real server. */
export { actAs, connect, request, signUp, TRIP, until } from "./client.js";
export { createTestClock } from "./clock.js";
export { freePort, temporaryFolder } from "./machine.js";
export { startProcess } from "./process.js";
export { newSettings, startServer } from "./server.js";
export { useServer } from "./useServer.js";
