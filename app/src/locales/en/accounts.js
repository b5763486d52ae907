export default {
  tagline: "Groups are places. See who is there, and walk in.",
  signIn: "Sign in",
  signInHelp: "New here? The same button creates your account.",
  signInFailed: "Signing in did not finish. Please try again.",
  sessionEnded: "You were signed out. Please sign in again.",
  chooseServer: "Choose a server",
  changeServer: "Change server",
  serverAddress: "Server address",
  serverExample: "chat.example.org",
  notAServer: "No Group Chat Messenger server answers at that address.",
  settings: "Settings",
  profile: "Profile",
  yourName: "Your name",
  appearance: "Appearance",
  themes: { system: "System", dark: "Dark", light: "Light" },
  account: "Account",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutHelp:
    "Your chats stay on the server, and are removed from this device.",
  signOutUnsent:
    "Some of your messages have not been sent yet, and will be lost.",
};
