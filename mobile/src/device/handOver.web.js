const download = (uri, { name }) =>
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();

const share = async (uri, file) => {
  const files = [new File([await (await fetch(uri)).blob()], file.name, { type: file.mime })];
  // Browsers share only some types, and only just after a tap.
  await navigator
    .share({ files })
    .catch(({ name }) => name === "AbortError" || download(uri, file));
};

export const HAND_OVERS = { download, ...(navigator.share && { share }) };
