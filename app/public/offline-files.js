// The build replaces this with its own files. In development nothing is kept.
self.OFFLINE = { version: "development", paths: [] };
