export default {
  title: "Support desk",
  none: "No tickets yet",
  noneHelp:
    "Ask a question or tell us what went wrong. A moderator answers here.",
  create: "New ticket",
  subject: "Subject",
  body: "Message",
  send: "Send",
  reply: "Your reply",
  reopen: "Reply to open it again",
  statuses: { open: "Open", answered: "Answered", closed: "Closed" },
  authors: { user: "You", support: "Support" },
  report: {
    titles: {
      message: "Report this message",
      member: "Report this person",
      group: "Report this place",
    },
    help: "It goes to this server's moderators, and to nobody in the place.",
    reason: "Reason",
    reasons: {
      spam: "Spam or a scam",
      abuse: "Harassment or abuse",
      impersonation: "Pretending to be someone else",
      other: "Something else",
    },
    note: "Anything to add? (optional)",
    send: "Send report",
    sent: "Thank you. A moderator will look at it.",
  },
};
