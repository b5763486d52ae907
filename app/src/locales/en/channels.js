export default {
  title: "Channels",
  manage: "Channels and categories",
  isPrivate: "private",
  create: "New channel",
  createAction: "Create",
  edit: (name) => `Edit ${name}`,
  name: "Name",
  category: "Category",
  noCategory: "None",
  private: "Private channel",
  privateHelp: "Only the owner and the roles below can see it.",
  roles: { admin: "Admins", member: "Members" },
  lockOut: "You are an admin, so you will no longer see this channel.",
  seenBy: (roles) =>
    `Seen by ${roles.map((role) => (role === "owner" ? "the owner" : `${role}s`)).join(", ")}`,
  delete: "Delete channel",
  deleteTitle: (name) => `Delete #${name}?`,
  deleteHelp:
    "Its messages and media are deleted for everyone. This cannot be undone.",
  move: {
    up: (name) => `Move ${name} up`,
    down: (name) => `Move ${name} down`,
  },
  categories: {
    create: "New category",
    empty: "No channels in it yet",
    delete: "Delete category",
    deleteTitle: (name) => `Delete ${name}?`,
    deleteHelp: "Its channels stay, with no category.",
  },
};
