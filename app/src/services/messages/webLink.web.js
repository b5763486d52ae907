export const webLinkProps = (url) => ({
  href: url,
  hrefAttrs: { target: "_blank", rel: "noopener noreferrer" },
});
