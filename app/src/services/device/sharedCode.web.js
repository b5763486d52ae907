/**
 * The code that screens share is not needed to show Home, so the build names it in a tag of the page
 * rather than load it. This fetches it ahead of the first screen that is loaded on demand.
 */
const path = document.querySelector('meta[name="shared-code"]')?.content;
const loadBundle = globalThis.__loadBundleAsync;

if (path) {
  globalThis.__loadBundleAsync = async (screenPath) => {
    await loadBundle(path);
    await loadBundle(screenPath);
  };
}
