/** The files by which Android and iOS learn that this host's invite links may open the app. */
import { invitePath } from "#protocol/links";
import { notFound } from "../infra/errors.js";

/** As in `app/app.config.js`. */
const APP_ID = "app.groupchat.messenger";

export function addAppLinkRoutes({ config, http }) {
  const { androidCertFingerprints, appleTeamId } = config;

  const publish = (name, summary, content) =>
    http.route({
      method: "GET",
      url: `/.well-known/${name}`,
      summary,
      isPublic: true,
      handle() {
        if (!content) throw notFound();
        return content;
      },
    });

  publish(
    "assetlinks.json",
    "Android's app links, when ANDROID_CERT_SHA256 is set",
    androidCertFingerprints && [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: APP_ID,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ],
  );

  publish(
    "apple-app-site-association",
    "iOS's universal links, when APPLE_TEAM_ID is set",
    appleTeamId && {
      applinks: {
        details: [
          {
            appIDs: [`${appleTeamId}.${APP_ID}`],
            components: [{ "/": invitePath("*") }],
          },
        ],
      },
    },
  );
}
