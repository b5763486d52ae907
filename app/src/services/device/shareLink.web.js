export const canShareLinks = "share" in navigator;

export const shareLink = (url) =>
  navigator.share({ url }).catch((error) => {
    // Closing the sheet is not a failure.
    if (error.name !== "AbortError") throw error;
  });
