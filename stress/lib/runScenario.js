/** Runs one scenario. Whatever it started is ended when this process exits, however that comes about. */
for (const signal of ["SIGINT", "SIGTERM"])
  process.on(signal, () => process.exit(1));

const { default: scenario } = await import(
  `../scenarios/${process.argv[2]}.js`
);
await scenario();
process.exit();
