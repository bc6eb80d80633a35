// The widget reads our own database, so a stored reply is a sent one.
export const prepare = (tx, chat, content) => ({ ...content, status: "sent" });

export const send = async () => ({});
