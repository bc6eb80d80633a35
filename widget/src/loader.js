// Fetches the chat only once the page has loaded, so that it never slows the website down.
const { src, dataset, nonce } = document.currentScript;

const loadChat = () => {
  if (document.querySelector("script[data-team-inbox]")) return;
  const script = document.createElement("script");
  script.src = new URL("widget-chat.js", src);
  script.nonce = nonce;
  script.dataset.teamInbox = dataset.business;
  document.head.append(script);
};

if (document.readyState === "complete") loadChat();
else addEventListener("load", loadChat);
