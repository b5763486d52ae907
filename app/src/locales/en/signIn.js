export default {
  changePassword: "Change password",
  signedInAs: (username) => `Your username is ${username}`,
  changeHelp: "Your other devices will be signed out.",
  currentPassword: "Current password",
  newPassword: "New password",
  passwordChanged: "Your password is changed.",
};
