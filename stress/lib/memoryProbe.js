/** Loaded into a server under test. When asked, it collects garbage and says what is still in use. */
process.on("message", () => {
  globalThis.gc();
  process.send(process.memoryUsage());
});
